import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './Preview';

export { expect };

export const test = baseTest.extend({
  /** Also fails the test if the page throws, or requests anything from another host. */
  async preview({ page, baseURL }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Requested ${url}`);
    });
    await provide(new Preview(page));
    expect(problems).toEqual([]);
  },
});
