import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from '@/dev/preview/devServerClient';
import { LOOPBACK_HOST } from '@/dev/scripts/network';

function decodeQuotedPrintable(body: string): string {
  const escapedBody = body.replaceAll('=\r\n', '').replaceAll('%', '%25');
  return decodeURIComponent(escapedBody.replace(/=([0-9A-F]{2})/g, '%$1'));
}

/** Parses a single-part text message. */
function parseMessage(recipient: string, source: string): InboxMessage {
  const bodyIndex = source.indexOf('\r\n\r\n');
  const headers = source.slice(0, bodyIndex);
  const body = source.slice(bodyIndex).trim();
  return {
    to: recipient,
    subject: /^Subject: (.*)$/m.exec(headers)?.[1] ?? '',
    text: headers.includes('quoted-printable') ? decodeQuotedPrintable(body) : body,
  };
}

/** A real SMTP server on loopback. It accepts mail only after STARTTLS and authentication. */
export class MailServer {
  readonly username = 'fieldteller';
  readonly password = randomUUID();
  /** Newest first. */
  readonly messages: InboxMessage[] = [];
  private readonly smtpServer: SMTPServer;

  constructor(certificate: Buffer, key: Buffer) {
    this.smtpServer = new SMTPServer({
      cert: certificate,
      key,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, callback) => {
        if (username === this.username && password === this.password) callback(null, { user: username });
        else callback(new Error('username or password is wrong'));
      },
      onData: async (stream, { envelope }, callback) => {
        const source = await text(stream);
        this.messages.unshift(...envelope.rcptTo.map(({ address }) => parseMessage(address, source)));
        callback();
      },
    });
  }

  /** Resolves to the port. */
  async start(): Promise<number> {
    const listener = this.smtpServer.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }
}
