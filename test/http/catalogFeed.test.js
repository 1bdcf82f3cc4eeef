import { createCatalogFeed } from '../../src/services/catalogFeed';
import { startServer, stopServers } from './loopbackServer';

const FEED_TEXT = '[{"name":"銀座店"}]';

async function fetchFeedFrom(handleRequest, options) {
  const url = await startServer(handleRequest);
  return createCatalogFeed({ url, ...options }).fetchFeed();
}

afterEach(stopServers);

test('returns the parsed JSON', async () => {
  const feed = await fetchFeedFrom((request, response) => response.end(FEED_TEXT));

  expect(feed).toEqual([{ name: '銀座店' }]);
});

test('ignores a byte order mark', async () => {
  const feed = await fetchFeedFrom((request, response) => response.end(`\uFEFF${FEED_TEXT}`));

  expect(feed).toEqual([{ name: '銀座店' }]);
});

test('follows a redirect', async () => {
  const feed = await fetchFeedFrom((request, response) => {
    if (request.url === '/latest') response.end(FEED_TEXT);
    else response.writeHead(302, { Location: '/latest' }).end();
  });

  expect(feed).toEqual([{ name: '銀座店' }]);
});

test.each([204, 404, 500])('rejects status %i with http_status', async (status) => {
  const result = fetchFeedFrom((request, response) => response.writeHead(status).end());

  await expect(result).rejects.toMatchObject({ code: 'http_status', details: { status } });
});

test.each([
  ['HTML', '<!doctype html><title>Sign in to Wi-Fi</title>'],
  ['truncated JSON', '[{"name":'],
  ['an empty body', ''],
])('rejects %s with invalid_feed although the status is 200', async (description, body) => {
  const result = fetchFeedFrom((request, response) => response.end(body));

  await expect(result).rejects.toMatchObject({ code: 'invalid_feed' });
});

test('rejects with network when the connection closes during the body', async () => {
  const result = fetchFeedFrom((request, response) => {
    response.writeHead(200, { 'Content-Length': 1000 });
    response.write(FEED_TEXT, () => response.destroy());
  });

  await expect(result).rejects.toMatchObject({ code: 'network' });
});

test('rejects with timeout when the server does not respond', async () => {
  const result = fetchFeedFrom(() => {}, { timeoutMs: 100 });

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with timeout when the body is still arriving after timeoutMs', async () => {
  function sendEndlessBody(request, response) {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  }

  const result = fetchFeedFrom(sendEndlessBody, { timeoutMs: 100 });

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with not_configured when the URL is empty', async () => {
  const result = createCatalogFeed({ url: '' }).fetchFeed();

  await expect(result).rejects.toMatchObject({ code: 'not_configured' });
});
