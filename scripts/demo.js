require('./build-demo');

// npm runs scripts from the package's folder, but --pdfs is relative to the user's.
process.chdir(process.env.INIT_CWD ?? '.');
delete process.env.PREVIEW_DIR;
require('../dist/demo.cjs');
