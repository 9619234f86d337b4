const {rmSync} = require('node:fs');
const {bundleDemoErp} = require('./demoErp');

/** Bundles the demo ERP once for all of a run's test files. */
module.exports = () => {
  const bundle = bundleDemoErp();
  process.env.DEMO_ERP_BUNDLE = bundle;
  process.once('exit', () => rmSync(bundle, {force: true}));
};
