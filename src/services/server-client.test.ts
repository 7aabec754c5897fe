import { once } from 'node:events';
import { createServer } from 'node:http';

import { createServerClient } from './server-client';

let server;

const sendTo = async (handleRequest, timeoutMs) => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createServerClient(`http://127.0.0.1:${server.address().port}/`, timeoutMs);
  return client.send({ method: 'POST', path: '/path', token: 'secret' });
};

afterEach(() => server.close().closeAllConnections());

it('sends the bearer token, and no content type without a body', async () => {
  const headers = await sendTo((request, response) => response.end(JSON.stringify(request.headers)));
  expect([headers.authorization, headers['content-type']]).toEqual(['Bearer secret', undefined]);
});

it("reports the server's status and error code", async () => {
  const sending = sendTo((_request, response) => response.writeHead(429).end('{"code":"rateLimited"}'));
  await expect(sending).rejects.toMatchObject({ status: 429, code: 'rateLimited' });
});

it('reports a timeout without a status', async () => {
  await expect(sendTo(() => undefined, 20)).rejects.toMatchObject({ status: null });
});

it('reports a truncated body without a status', async () => {
  const sending = sendTo((_request, response) =>
    response.writeHead(200).write('{', () => response.destroy()),
  );
  await expect(sending).rejects.toMatchObject({ status: null });
});
