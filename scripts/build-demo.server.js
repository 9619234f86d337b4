const {resolve} = require('node:path');
const {buildSync} = require('esbuild');

/** Bundles a server into one file that plain Node starts quickly. */
exports.bundleServer = (outfile, entry = 'packages/demo-erp/src/main.ts') =>
  buildSync({
    entryPoints: [resolve(__dirname, '..', entry)],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // oidc-provider names its models after their classes.
    keepNames: true,
    // These read data files from their own folders, so they are the package's dependencies.
    external: ['@fontsource/*', 'fontkit', 'pdfkit'],
    banner: {js: '#!/usr/bin/env node'},
    logLevel: 'error',
  });
