import i18next from 'i18next';

const MAX_REMEMBERED = 500;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Without this, an Arabic name drags the date or number beside it into its own direction. */
export const isolateDirection = (text: string) =>
  RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;

void i18next.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: {escape: isolateDirection},
});

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Key;

/** Registers a package's sentences and returns its `t`, which accepts only the keys they have. */
export function defineTranslations<Sentences extends Record<string, string>>(
  namespace: string,
  {en}: {en: Sentences},
) {
  i18next.addResourceBundle('en', namespace, en);
  const said = new Map<string, string>();
  return (
    key: Singular<keyof Sentences & string>,
    values?: Record<string, string | number>,
  ) => {
    // A screen asks for dozens of sentences on each render, and i18next is slow to find one.
    const question = values ? key + JSON.stringify(values) : key;
    const sentence =
      said.get(question) ?? i18next.t(`${namespace}:${key}`, values ?? {});
    if (said.size >= MAX_REMEMBERED) {
      said.clear();
    }
    said.set(question, sentence);
    return sentence;
  };
}
