import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

/** Starts a server on a free loopback port and returns its URL. */
export async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}

export async function stopServers() {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
}
