import i18next from 'i18next';

const MAX_CACHED = 500;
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
  i18next.addResourceBundle('en', namespace, en, true, true, {skipCopy: true});
  const cache = new Map<string, string>();
  return (
    key: Singular<keyof Sentences & string>,
    values?: Record<string, string | number>,
  ) => {
    // A screen asks for dozens of sentences on each render, and i18next is slow to find one.
    const cacheKey = values ? key + JSON.stringify(values) : key;
    const sentence =
      cache.get(cacheKey) ?? i18next.t(`${namespace}:${key}`, values ?? {});
    if (cache.size >= MAX_CACHED) {
      cache.clear();
    }
    cache.set(cacheKey, sentence);
    return sentence;
  };
}
