import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import published from '../../docs/openapi.json';

const check = (...more) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/openapi.mts', '--check', ...more],
    {cwd: join(__dirname, '../..'), encoding: 'utf8'},
  );

test('the OpenAPI document is valid and matches the contract', () => {
  expect(check()).toMatchObject({status: 0, stderr: ''});
});

test('a document that has drifted fails the check', () => {
  const folder = mkdtempSync(join(tmpdir(), 'openapi-'));
  const file = join(folder, 'openapi.json');
  writeFileSync(file, JSON.stringify({...published, paths: {}}));
  const {status, stderr} = check('--file', file);
  rmSync(folder, {recursive: true});

  expect(status).toBe(1);
  expect(stderr).toContain('Run: npm run openapi');
});
