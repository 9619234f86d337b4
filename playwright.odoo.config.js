const {defineConfig} = require('@playwright/test');
const {expect, forbidOnly, reporter, use} = require('./playwright.config');

// The app against a real Odoo. One worker, since each would start its own.
module.exports = defineConfig({
  testDir: 'e2e/odoo',
  workers: 1,
  timeout: 120_000,
  expect: {timeout: expect.timeout * 2},
  forbidOnly,
  reporter,
  use,
});
