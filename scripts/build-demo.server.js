const {join} = require('node:path');
const {buildSync} = require('esbuild');

/** Bundles a server's package into one file that plain Node starts quickly. */
exports.bundleServer = (outfile, name = 'demo-erp') =>
  buildSync({
    entryPoints: [join(__dirname, `../packages/${name}/src/main.ts`)],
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
