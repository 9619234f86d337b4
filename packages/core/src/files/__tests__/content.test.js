import {sharedFileName} from '../../device/paths';
import {isWholeFile} from '../fetchFile';

const PDF = '%PDF-1.7 first revision %%EOF\n';
const PNG = '\x89PNG pixels IEND\xaeB`\x82';
const JPEG = '\xff\xd8\xff pixels \xff\xd9';

test.each([
  ['a PDF of unknown size', PDF, 'application/pdf', null, true],
  [
    'a PDF whose stated size is 1 kB too high',
    PDF,
    'application/pdf',
    1030,
    true,
  ],
  [
    'a PDF cut off in its second revision',
    `${PDF}second`,
    'application/pdf',
    1030,
    false,
  ],
  [
    'a PDF with padding after its end',
    PDF + '\0'.repeat(5000),
    'application/pdf',
    null,
    true,
  ],
  ['a PDF with no end', '%PDF-1.7 first', 'application/pdf', null, false],
  ['a login page as a PDF', '<html>', 'application/pdf', 6, false],
  ['a login page as an image', '<html>', 'image/png', 6, false],
  ['a PDF as an image', PDF, 'image/jpeg', null, false],
  ['an image as a PDF', PNG, 'application/pdf', null, false],
  ['a JPEG labelled as a PNG', JPEG, 'IMAGE/PNG', null, true],
  ['a PNG whose stated size is too high', PNG, 'image/png', 1000, true],
  ['half a PNG', PNG.slice(0, 9), 'image/png', null, false],
  ['half a JPEG', JPEG.slice(0, 6), 'image/jpeg', JPEG.length, false],
  ['a JPEG with a video after it', `${JPEG}video`, 'image/jpeg', null, true],
  ['an empty file', '', 'image/png', 0, false],
])('%s', async (_, content, type, bytes, isWhole) => {
  const blob = new Blob([Buffer.from(content, 'latin1')]);
  expect(await isWholeFile(blob, {type, bytes})).toBe(isWhole);
});

test('a shared file ends as its type does, whatever its name', () => {
  expect(sharedFileName('Taxi.JPG', 'image/jpeg')).toBe('Taxi.jpeg');
  expect(sharedFileName('../run.apk', 'image/png')).toBe('run.apk.png');
});
