import {phone} from '../../../../../test/native/phone';
import {storedDrafts} from '../state/storedDrafts';
import format1 from './storedDrafts.json';

function load(...records) {
  const texts = records.map(record => JSON.stringify({format: 1, record}));
  const unsent = {
    keys: () => texts.map((_, index) => `draft/${index}`),
    get: key => texts[key.split('/')[1]],
  };
  return storedDrafts.load({stores: {unsent}}).records;
}

const [leave, back, form, claim, locked] = format1.map(({record}) => record);

test.each([
  ['en-US', {country: 'US'}],
  [
    'de-DE',
    {
      language: 'de',
      country: 'DE',
      decimalSeparator: ',',
      groupingSeparator: '.',
    },
  ],
])('format 1 is read as 0.1.0 read it on a phone in %s', (_, region) => {
  phone.setRegion(region);
  const line = (date, amount) => ({...claim.values.lines[0], date, amount});
  const lines = [
    line('2 Jan 2026', '1.234,50'),
    line('13/02/2027', '١٢٫٥'),
    line('01/02/2027', '1,234'),
    line('15 March', '1.235'),
  ];
  const drafts = load(leave, back, form, {
    ...claim,
    values: {...claim.values, lines},
  });
  expect(drafts.map(({values}) => values)).toEqual([
    {...leave.values, start: '2031-03-03', end: '2031-03-05'},
    back.values,
    form.values,
    {
      ...claim.values,
      lines: [
        line('2026-01-02', '1234.50'),
        line('2027-02-13', '12.50'),
        ...lines.slice(2),
      ],
    },
  ]);
  expect(drafts[3].submitError).toBe('The period is closed.');
});

test('an unconfirmed body stays as it was sent, whatever the contract says by now', () => {
  const body =
    '{"payload":{"values":{"__proto__":1,"to":"x"},"gone":true},"localId":"a","kind":"eform"}';
  const [draft] = load({...locked, unconfirmed: JSON.parse(body)});
  expect(JSON.stringify(draft.unconfirmed)).toBe(body);
});
