import { test as base, expect } from '@playwright/test';
import { playerOf } from './player';
import { serveBuild } from './site';

/** Collects every console error, and every request that leaves the local server. */
export function watchForFaults(context, url) {
  const faults = [];
  context.on(
    'console',
    message => message.type() === 'error' && faults.push(message.text()),
  );
  context.on('weberror', error => faults.push(String(error.error())));
  context.on('request', request => {
    const isLocal =
      request.url().startsWith(url) || /^(data|blob):/.test(request.url());
    if (!isLocal) faults.push(`Request to ${request.url()}`);
  });
  return faults;
}

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serveBuild();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  async player({ context, page, site }, provide) {
    const faults = watchForFaults(context, site.url);
    await provide(playerOf(page, site.url));
    expect(faults).toEqual([]);
  },
});

export { expect };
