import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { findOneTimeCode, listInboxMessages, type InboxMessage } from '../devServerClient';
import { CopyButton } from './CopyButton';
import { Section } from './Section';

const VISIBLE_MESSAGE_COUNT = 2;

function InboxEntry({ message, isNewest }: { message: InboxMessage; isNewest: boolean }): ReactElement {
  const code = findOneTimeCode(message);
  const link = /https?:\/\/\S+/.exec(message.text)?.[0];
  return (
    <article className="panel-entry panel-row">
      <div>
        <h3>{message.subject}</h3>
        <p className="panel-hint">{message.to}</p>
      </div>
      {link ? (
        <a className="panel-button" href={link} target="_blank" rel="noreferrer">
          Open ↗
        </a>
      ) : (
        code && <CopyButton label="code" value={code} isLarge={isNewest} />
      )}
    </article>
  );
}

export function InboxSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const { data: messages, isError } = useQuery({
    queryKey: ['inbox', apiUrl],
    queryFn: () => listInboxMessages(apiUrl),
  });

  return (
    <Section title="Inbox">
      {isError && <p className="panel-error">No answer from the server at {apiUrl}.</p>}
      {messages?.length === 0 && <p className="panel-hint">Sign in, and the one-time code arrives here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map((message, index) => (
        <InboxEntry key={messages.length - index} message={message} isNewest={index === 0} />
      ))}
    </Section>
  );
}
