import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

export type Weight = 400 | 600;

/** In order of preference. Each is read when a character first needs it. */
const filesFor = (weight: Weight) => [
  ...['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'greek'].map(
    script => `inter/files/inter-${script}-${weight}`,
  ),
  `noto-sans-arabic/files/noto-sans-arabic-arabic-${weight}`,
  'sawarabi-gothic/files/sawarabi-gothic-japanese-400',
];

const fonts = new Map<string, Font>();

function fontIn(file: string) {
  const font =
    fonts.get(file) ??
    (create(
      readFileSync(require.resolve(`@fontsource/${file}-normal.woff`)),
    ) as Font);
  fonts.set(file, font);
  return font;
}

// An Arabic phrase keeps its spaces, because it is laid out right to left as a whole.
const PIECES = /\p{sc=Arabic}(?:[\s\p{M}]*\p{sc=Arabic})*|./gsu;

/** Text cut into stretches of one font each. What no font has becomes a question mark. */
export function runsOf(text: string, weight: Weight) {
  const files = filesFor(weight);
  const runs: {font: Font; text: string}[] = [];
  for (const piece of text.normalize().match(PIECES) ?? []) {
    const file = files.find(name =>
      fontIn(name).hasGlyphForCodePoint(piece.codePointAt(0) ?? 0),
    );
    const font = fontIn(file ?? files[0] ?? '');
    const shown = file ? piece : '?';
    const last = runs.at(-1);
    if (last?.font === font) {
      last.text += shown;
    } else {
      runs.push({font, text: shown});
    }
  }
  // Naming features, even none, makes pdfkit shape a run whole and not word by word.
  return runs.map(run => ({
    ...run,
    features: /\p{sc=Arabic}/u.test(run.text) ? [] : undefined,
  }));
}
