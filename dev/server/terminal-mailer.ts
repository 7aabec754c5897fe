import type { FastifyInstance } from 'fastify';

import type { Mailer } from '../../server/mail/mailer';

export interface TerminalMailer extends Mailer {
  /** Adds `GET /dev/codes/:email`, from which the screenshot scenes read the last code. */
  registerRoutes: (server: FastifyInstance) => void;
}

/** Prints each sign-in code and sends no mail, so any address is a test login. */
export const createTerminalMailer = (): TerminalMailer => {
  const lastCodes = new Map<string, string>();
  return {
    sendSignInCode: async (email, code) => {
      lastCodes.set(email, code);
      console.log(`Sign-in code for ${email}: ${code}`);
    },
    registerRoutes: (server) => {
      server.get<{ Params: { email: string } }>('/dev/codes/:email', async (request) => ({
        code: lastCodes.get(request.params.email) ?? null,
      }));
    },
  };
};
