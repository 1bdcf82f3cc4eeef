import axios from 'axios';
import { AppError } from '../domain/errors/AppError';

const BYTE_ORDER_MARK = /^\uFEFF/;

async function requestText(url, timeoutMs) {
  // The `timeout` option of axios measures only idle time on iOS.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await axios.get(url, {
      responseType: 'text',
      signal: controller.signal,
      validateStatus: null,
      withCredentials: false,
    });
  } catch (cause) {
    if (controller.signal.aborted) {
      throw new AppError('timeout', `GET ${url} did not finish within ${timeoutMs} ms`, { cause });
    }
    throw new AppError('network', `GET ${url} failed: ${cause.message}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createCatalogFeed({ url, timeoutMs = 15_000 }) {
  return {
    async fetchFeed() {
      if (!url) throw new AppError('not_configured', 'EXPO_PUBLIC_CATALOG_URL is not set');

      const { status, data } = await requestText(url, timeoutMs);
      if (status !== 200) {
        throw new AppError('http_status', `GET ${url} returned status ${status}, expected 200`, {
          details: { status },
        });
      }
      try {
        return JSON.parse(data.replace(BYTE_ORDER_MARK, ''));
      } catch (cause) {
        throw new AppError('invalid_feed', `GET ${url} returned invalid JSON`, { cause });
      }
    },
  };
}
