import { text } from 'node:stream/consumers';
import { createDiagnostics } from '../../src/services/diagnostics';
import { startServer, stopServers } from './loopbackServer';

const EVENT = { name: 'sync_failed', code: 'timeout' };

afterEach(stopServers);

test('posts the event unchanged as JSON', async () => {
  const requests = [];
  const url = await startServer(async (request, response) => {
    requests.push({ method: request.method, body: await text(request) });
    response.writeHead(204).end();
  });

  await createDiagnostics({ url }).report(EVENT);

  expect(requests).toEqual([{ method: 'POST', body: '{"name":"sync_failed","code":"timeout"}' }]);
});

test('rejects when the server returns status 500', async () => {
  const url = await startServer((request, response) => response.writeHead(500).end());

  await expect(createDiagnostics({ url }).report(EVENT)).rejects.toThrow('500');
});

test('resolves when the URL is empty', async () => {
  await expect(createDiagnostics({ url: '' }).report(EVENT)).resolves.toBeUndefined();
});
