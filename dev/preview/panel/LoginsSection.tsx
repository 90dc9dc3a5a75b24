import type { ReactElement } from 'react';

import logins from '@/dev/logins.json';

import { CopyButton } from './CopyButton';
import { Section } from './Section';

export function LoginsSection(): ReactElement {
  return (
    <Section title="Test logins">
      <p className="panel-hint">Click an e-mail, password or PIN to copy it.</p>
      {logins.map((login) => (
        <article key={login.email} className="panel-entry">
          <h3>
            {login.name} <span className="panel-pill">{login.role}</span>
          </h3>
          <p className="panel-hint">{login.description}</p>
          <div className="panel-buttons">
            <CopyButton label="e-mail" value={login.email} />
            <CopyButton label="password" value={login.password} />
            {login.pin && <CopyButton label="PIN" value={login.pin} />}
          </div>
        </article>
      ))}
    </Section>
  );
}
