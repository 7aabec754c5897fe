import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  body: string;
}

export interface MailInbox {
  url: string;
  messages: ReceivedMail[];
  /** Returns the code in the last message to `email`. */
  readCode: (email: string) => string;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. */
export const startMailInbox = async (): Promise<MailInbox> => {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      text(stream).then((source) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, body: source.slice(source.indexOf('\r\n\r\n')) });
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    readCode: (email) => {
      const code = messages
        .findLast(({ recipients }) => recipients.includes(email))
        ?.body.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
};
