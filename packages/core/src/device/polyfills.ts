// What Hermes lacks. This package's index imports it first.
import 'react-native-get-random-values';

// As much of it as i18next uses. Another language needs its own rules here.
class EnglishPluralRules {
  select = (count: number) => (Math.abs(count) === 1 ? 'one' : 'other');
  resolvedOptions = () => ({pluralCategories: ['one', 'other']});
}

Object.assign(Intl, {PluralRules: EnglishPluralRules});
