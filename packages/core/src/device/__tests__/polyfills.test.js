import {createInstance} from 'i18next';
import '../polyfills';

test('English plurals are chosen as a browser would', async () => {
  const t = await createInstance().init({
    lng: 'en',
    resources: {en: {translation: {day_one: 'day', day_other: 'days'}}},
  });
  expect(
    [0, 0.5, 1, -1, 1.5, 2].map(count => t('day', {count})).join(' '),
  ).toBe('days days day day days days');
});
