const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} = require('node:fs');
const {dirname, join} = require('node:path');

const ROOT = join(__dirname, '..');
const SOURCES = ['package-lock.json', 'patches', 'packages', 'preview', 'src'];
const NOT_SOURCES = ['__tests__', 'node_modules'];

const filesUnder = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter(name => !NOT_SOURCES.includes(name))
        .flatMap(name => filesUnder(join(path, name)))
    : [path];

function fingerprint() {
  const hash = createHash('sha256');
  const paths = SOURCES.map(name => join(ROOT, name)).filter(existsSync);
  for (const file of paths.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the production preview into a folder, unless the build there is current. */
exports.buildPreview = folder => {
  const stamp = join(folder, '.sources');
  const sources = fingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) {
    return;
  }
  // Vite empties the folder first.
  const isEmpty = !existsSync(folder) || readdirSync(folder).length === 0;
  if (!isEmpty && !existsSync(join(folder, 'app/callback.html'))) {
    throw new Error(`${folder} holds files that are not a preview build.`);
  }
  console.error('Building the preview.');
  const vite = join(
    dirname(require.resolve('vite/package.json')),
    'bin/vite.js',
  );
  execFileSync(
    process.execPath,
    [vite, 'build', '--config', 'preview/vite.config.mts', '--outDir', folder],
    {
      cwd: ROOT,
      env: {...process.env, NODE_ENV: 'production'},
      stdio: 'inherit',
    },
  );
  writeFileSync(stamp, sources);
};
