import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

export const createStandInServer = async (): Promise<FastifyInstance> => {
  const server = Fastify();
  await server.register(cors);
  return server;
};
