// Proves what can be proved about the phone builds without Xcode or the Android SDK.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const {tmpdir} = require('node:os');
const {join, relative, sep} = require('node:path');
const {androidProblems} = require('./android');
const {bundleProblems} = require('./bundleContents');
const {iosProblems} = require('./ios');
const {codegenProblems, linkingProblems} = require('./linking');
const {ROOT, readProjectFile} = require('./project');

const CLI = join(ROOT, 'node_modules/react-native/cli.js');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform] ?? 'linux64-bin',
  'hermesc',
);
const scratch = fs.mkdtempSync(join(tmpdir(), 'check-phone-'));

const inProject = path => relative(ROOT, path).split(sep).join('/');
const manifestOf = folder =>
  JSON.parse(readProjectFile(`${folder}/package.json`));

function run(program, args, env) {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    cwd: ROOT,
    env: {...process.env, ...env},
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`${stdout}${stderr}`.trim());
  }
  return stdout;
}

const reactNative = (command, options, env) =>
  run(
    process.execPath,
    [
      CLI,
      command,
      ...Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
    ],
    env,
  );

function check(title, findProblems) {
  let problems;
  try {
    problems = findProblems();
  } catch (error) {
    problems = [error.message];
  }
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${title}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

function bundle(platform, sample) {
  const output = join(scratch, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    // As Gradle and Xcode do: Hermes needs no minifier.
    minify: 'false',
    config: join(__dirname, 'metro.config.js'),
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
  };
  reactNative('bundle', options, {SAMPLE: sample});
  return output;
}

const linked = JSON.parse(reactNative('config', {})).dependencies;
const libraries = Object.values(linked).map(({root}) => inProject(root));

check('Android project', () => androidProblems(readProjectFile, libraries));
check('iOS project', () => iosProblems(readProjectFile, libraries));

check(`Autolinking of ${libraries.length} libraries`, () =>
  linkingProblems(
    linked,
    Object.keys(manifestOf('.').dependencies).filter(name =>
      ['build.gradle', 'build.gradle.kts'].some(file =>
        readProjectFile(`node_modules/${name}/android/${file}`),
      ),
    ),
  ),
);

for (const platform of ['android', 'ios']) {
  check(`Codegen for ${platform}`, () => {
    const outputPath = join(scratch, platform);
    reactNative('codegen', {platform, outputPath});
    return codegenProblems(
      libraries.flatMap(folder => manifestOf(folder).codegenConfig?.name ?? []),
      fs.readdirSync(outputPath, {recursive: true}),
    );
  });

  check(`Release bundle for ${platform}, compiled by hermesc`, () => {
    const script = bundle(platform, 'complete');
    const bytecode = `${script}.hbc`;
    // The source map takes the debug data out of the bytecode, as in a real build.
    run(HERMESC, [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ]);
    const map = JSON.parse(fs.readFileSync(`${script}.map`, 'utf8'));
    const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(2);
    console.log(
      `     ${platform}: ${megabytes} MB of bytecode from ${map.sources.length} modules`,
    );
    return bundleProblems(
      new Map(
        map.sources.map((path, at) => [
          inProject(path),
          map.sourcesContent[at],
        ]),
      ),
    );
  });
}

check('A release without a resolver is refused', () => {
  try {
    bundle('android', 'unset');
    return ['The bundle was made'];
  } catch ({message}) {
    return message.includes('In src/resolver.json, set') ? [] : [message];
  }
});

fs.rmSync(scratch, {recursive: true});
