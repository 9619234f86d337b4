// Writes docs/openapi.json. With --check it fails instead if that file is out of date.
import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {compileErrors, validate} from '@readme/openapi-parser';
import {format, resolveConfig} from 'prettier';
import {openApiDocument} from './openapi.document';

const DOCUMENT = 'docs/openapi.json';

const {values: options} = parseArgs({
  options: {check: {type: 'boolean'}, file: {type: 'string'}},
});
const file = options.file ?? DOCUMENT;

const {version} = JSON.parse(
  await readFile('packages/contract/package.json', 'utf8'),
);
const text = await format(JSON.stringify(openApiDocument(version)), {
  ...(await resolveConfig(DOCUMENT)),
  parser: 'json',
});

const verdict = await validate(JSON.parse(text));
if (!verdict.valid) {
  console.error(compileErrors(verdict));
  process.exitCode = 1;
} else if (!options.check) {
  await writeFile(file, text);
} else if (text !== (await readFile(file, 'utf8'))) {
  console.error(`${file} differs from the contract. Run: npm run openapi`);
  process.exitCode = 1;
}
