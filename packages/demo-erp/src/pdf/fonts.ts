import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

export type Weight = 400 | 600;

export interface Face {
  file: string;
  bytes: Buffer;
  font: Font;
}

/** In order of preference. Each is read when a character first needs it. */
const filesFor = (weight: Weight) => [
  ...['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'greek'].map(
    script => `inter/files/inter-${script}-${weight}`,
  ),
  `noto-sans-arabic/files/noto-sans-arabic-arabic-${weight}`,
  'sawarabi-gothic/files/sawarabi-gothic-japanese-400',
];

const faces = new Map<string, Face>();

function faceIn(file: string) {
  let face = faces.get(file);
  if (!face) {
    const bytes = readFileSync(
      require.resolve(`@fontsource/${file}-normal.woff`),
    );
    face = {file, bytes, font: create(bytes) as Font};
    faces.set(file, face);
  }
  return face;
}

const hasGlyph = ({font}: Face, character: string) =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** Text cut into stretches of one font each. What no font has becomes a question mark. */
export function runsOf(text: string, weight: Weight) {
  const files = filesFor(weight);
  const runs: {face: Face; text: string}[] = [];
  // Spaces between Arabic words stay in their run, which is laid out right to left as a whole.
  const pieces = text
    .normalize()
    .match(/\p{sc=Arabic}(?:[\s\p{M}]*\p{sc=Arabic})*|./gsu);
  for (const piece of pieces ?? []) {
    const file = files.find(name => hasGlyph(faceIn(name), piece));
    const face = faceIn(file ?? files[0] ?? '');
    const shown = file ? piece : '?';
    const last = runs.at(-1);
    if (last?.face === face) {
      last.text += shown;
    } else {
      runs.push({face, text: shown});
    }
  }
  return runs;
}
