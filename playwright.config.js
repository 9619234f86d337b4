const {availableParallelism} = require('node:os');
const {defineConfig} = require('@playwright/test');
const {launchOptions, PHONE} = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/odoo/**',
  globalSetup: ['./e2e/support/globalSetup.js', './test/globalSetup.js'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  projects: [
    {name: 'full'},
    // An ERP that was built to 0.1.0's contract, and so offers nothing else.
    {name: 'basic', grep: /acceptance/, use: {features: null}},
  ],
  use: {...PHONE, launchOptions, screenshot: 'only-on-failure'},
});
