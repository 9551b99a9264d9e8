import { chromiumOptions, PHONE } from './e2e/support/site';

export default {
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 10000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 15000,
    launchOptions: chromiumOptions(),
  },
};
