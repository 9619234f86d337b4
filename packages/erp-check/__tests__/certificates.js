import {execSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const NEW_KEY = '-newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes';

/** A throwaway authority and its certificate for 127.0.0.1, with pins computed as the guide says. */
export function makeCertificates() {
  const cwd = mkdtempSync(join(tmpdir(), 'erp-check-'));
  const run = command =>
    execSync(command, {cwd, encoding: 'utf8', stdio: 'pipe'}).trim();
  const read = name => readFileSync(join(cwd, name), 'utf8');
  const digest = 'openssl dgst -sha256 -binary | base64';
  const pinOf = file =>
    run(
      `openssl x509 -in ${file} -pubkey -noout | openssl pkey -pubin -outform der | ${digest}`,
    );

  run(`openssl req -x509 ${NEW_KEY} -subj /CN=ca -keyout ca.key -out ca.crt`);
  run(`openssl req ${NEW_KEY} -subj /CN=erp -keyout erp.key -out erp.csr`);
  run(`openssl req ${NEW_KEY} -subj /CN=erp -keyout spare.key -out spare.csr`);
  run('echo subjectAltName=IP:127.0.0.1 > names');
  run(
    'openssl x509 -req -in erp.csr -CA ca.crt -CAkey ca.key -CAcreateserial -extfile names -out erp.crt',
  );
  return {
    ca: read('ca.crt'),
    caFile: join(cwd, 'ca.crt'),
    key: read('erp.key'),
    cert: read('erp.crt'),
    pins: {
      server: pinOf('erp.crt'),
      authority: pinOf('ca.crt'),
      spare: run(`openssl pkey -in spare.key -pubout -outform der | ${digest}`),
    },
    remove: () => rmSync(cwd, {recursive: true}),
  };
}
