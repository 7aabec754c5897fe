import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of the test database. Stopping it cuts every connection, as a crash would. */
export const startTcpProxy = async (targetUrl) => {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let stopPattern = null;

  const stop = () => {
    stopPattern = null;
    if (server.listening) server.close();
    sockets.forEach((socket) => socket.destroy());
  };

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => sockets.delete(socket));
    }
    client.on('data', (chunk) => stopPattern?.test(chunk.toString()) && stop());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    stop,
    /** Stops just after forwarding the next statement that matches `pattern`, so its result is lost. */
    stopAfterStatement: (pattern) => (stopPattern = pattern),
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
};
