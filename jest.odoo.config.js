// The gateway's tests, against a real Odoo and PostgreSQL. Each file starts its own.
module.exports = {
  roots: ['packages/gateway'],
  testMatch: ['**/__tests__/**/*.test.js'],
  globalSetup: '<rootDir>/packages/gateway/__tests__/odoo/installOdoo.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};
