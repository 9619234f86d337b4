const {join} = require('node:path');
const {buildPreview} = require('./build-demo.preview');
const {bundleServer} = require('./build-demo.server');

const DIST = join(__dirname, '../dist');

bundleServer(join(DIST, 'demo.cjs'));
bundleServer(join(DIST, 'gateway.cjs'), 'packages/gateway/src/main.ts');
buildPreview(join(DIST, 'preview'));
