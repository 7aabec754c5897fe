import type { FastifyInstance } from 'fastify';

import { NO_SUBSCRIPTION, subscriptionSchema } from '@/domain/forecast/protocol';

import type { FindSubscription } from '../../server/server-context';

interface SandboxEntitlement {
  findSubscription: FindSubscription;
  registerRoutes: (server: FastifyInstance) => void;
}

/** One subscription for every caller, with no sign-in. The fake store reports each change, as a real one would. */
export const createSandboxEntitlement = (): SandboxEntitlement => {
  let subscription = NO_SUBSCRIPTION;
  return {
    findSubscription: async () => subscription,
    registerRoutes: (server) =>
      server.put(
        '/sandbox/subscription',
        async (request) => (subscription = subscriptionSchema.parse(request.body)),
      ),
  };
};
