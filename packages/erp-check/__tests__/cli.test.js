import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {startTamperingErp} from './tamperingErp';

const run = (args, env) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'src/cli.ts', ...args],
      {cwd: join(__dirname, '..'), env: {...process.env, ...env}},
      (error, stdout, stderr) =>
        resolve({status: error?.code ?? 0, stdout, stderr}),
    ),
  );

test('--demo passes, write rules included', async () => {
  const {status, stdout} = await run(['--demo']);

  expect(stdout).toMatch(/^PASS {2}decision-repeat /m);
  expect(stdout).toMatch(/^SKIP {2}pins /m);
  expect(stdout).toMatch(/ passed, 0 failed, 1 skipped\n$/);
  expect(status).toBe(0);
});

test('a broken rule is one line, without the token, and exit status 1', async () => {
  const erp = await startTamperingErp();
  const {resolverUrl, token} = erp.target;
  const detail = `Bad\n\u001b[2J${token}`;
  erp.tamperWith({
    on: /leave-types/,
    reply: reply =>
      Object.assign(reply, {status: 500, json: {reason: 'crash', detail}}),
  });
  const {status, stdout} = await run(
    ['--resolver', `${resolverUrl}/`, '--code', 'demo', '--only=leave-types'],
    {ERP_TOKEN: `Bearer ${token}\n`, NODE_EXTRA_CA_CERTS: erp.tls.caFile},
  ).finally(erp.stop);

  expect(stdout).toMatch(
    /^FAIL {2}leave-types +GET \/api\/leave-types answered 500 \(Bad \[2J\[token]\), not 200$/m,
  );
  expect(stdout).toContain('2 passed, 1 failed, 0 skipped');
  expect(status).toBe(1);
});

test('without a target it says what to give', async () => {
  const {status, stderr} = await run([]);

  expect(stderr).toContain('give --resolver and --code, or --demo');
  expect(status).toBe(1);
});
