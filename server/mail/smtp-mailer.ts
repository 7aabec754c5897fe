import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MINUTES } from '@/domain/sync/sign-in';

import type { Mailer } from './mailer';

/** Shorter than the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

const createMessageText = (code: string): string => `Your Ridgelight sign-in code is

${code}

It works once, within ${CODE_LIFETIME_MINUTES} minutes.
If you did not ask for it, you can ignore this message.
`;

export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendSignInCode: async (email, code) => {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your Ridgelight sign-in code',
        text: createMessageText(code),
      });
    },
  };
};
