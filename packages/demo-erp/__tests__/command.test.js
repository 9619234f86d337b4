import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {bundleDemoErp, startDemoErp} from '../../../test/demoErp';

let folder, erp, command;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'demo-'));
  writeFileSync(join(folder, 'Q1 & “more”.PDF'), '%PDF mine');
  writeFileSync(join(folder, 'notes.txt'), 'not one');
  command = bundleDemoErp();
  erp = await startDemoErp({pdfs: folder});
});
afterAll(async () => {
  await erp.stop();
  rmSync(folder, {recursive: true});
  rmSync(command);
});

const run = (...flags) =>
  spawnSync(process.execPath, [command, ...flags], {
    encoding: 'utf8',
    timeout: 20_000,
  });

async function download({pdfUrl}) {
  const authorization = `Bearer ${await erp.accessToken('Approver')}`;
  return (await fetch(pdfUrl, {headers: {authorization}})).text();
}

test.each([
  [['--prot', '1'], "unknown option '--prot'"],
  [['--latency', '1.5'], 'Give a whole number'],
  [['--pdfs', 'nowhere'], 'nowhere is not a folder'],
])('%j gets one clear line', (flags, words) => {
  const {status, stderr} = run(...flags);
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(words)]);
});

test('a busy port gets one clear line', () => {
  const {port} = new URL(erp.origin);
  expect(run('--port', port)).toMatchObject({
    status: 1,
    stderr: `error: port ${port} is in use. Choose another with --port.\n`,
  });
});

test('a folder’s PDFs are routed under their names, again after a reset', async () => {
  await erp.office.reset({pending: 0});
  const {pending} = await erp.office.state();
  expect(pending).toMatchObject([{docNumber: 'Q1 & “more”.PDF', amount: null}]);
  expect(await download(pending[0])).toBe('%PDF mine');
});

test.each([
  ['inv-20944', 2, 'NotoSansArabic'],
  ['po-10497', 2, 'SawarabiGothic'],
  ['po-10503', 4, 'Inter'],
])('%s prints on %i pages, with %s', async (id, pages, font) => {
  await erp.office.reset();
  const pdf = await download(await erp.office.document({id}));
  expect(pdf.match(/\/Type \/Page\n/g)).toHaveLength(pages);
  expect(pdf).toContain(font);
});
