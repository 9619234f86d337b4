import {commentProblem, fillPath, routes, searchFor} from '../src';

test.each([
  ['approve', 'nothing', '', undefined],
  ['reject', 'nothing', '', 'required'],
  ['reject', 'only spaces', ' \n\u00a0', 'required'],
  ['reject', '1,000 emoji', ` ${'😀'.repeat(1000)} `, undefined],
  ['approve', '1,001 letters', 'x'.repeat(1001), 'tooLong'],
])('%s with %s as the comment', (action, _, comment, problem) => {
  expect(commentProblem(action, comment)).toBe(problem);
});

describe('search', () => {
  const item = {
    docNumber: 'PO-2027+14',
    docType: 'R&D "100%" order',
    requesterName: 'Zoë  İnönü',
  };

  test.each([' ZOE INONU ', 'zoë', 'po-2027+1', 'r&d', '"100%"', 'ＰＯ'])(
    '%j finds the item',
    query => {
      expect(searchFor(query)(item)).toBe(true);
    },
  );

  test.each([
    ['lukasz', 'Łukasz'],
    ['SOREN', 'Søren'],
    ['strauss', 'Strauß'],
    ['YILMAZ', 'Yılmaz'],
    ['ΚΩΣ', 'Κώστας'],
  ])('%s finds %s', (query, requesterName) => {
    expect(searchFor(query)({...item, requesterName})).toBe(true);
  });

  test.each(['%%', 'P_', '.*', '14 Zoltan'])('%j does not', query => {
    expect(searchFor(query)(item)).toBe(false);
  });

  const order = {
    docType: 'Purchase order',
    docNumber: 'PO-10482',
    requesterName: 'Sam O’Connor',
    subject: 'Laptops',
    supplierName: 'Van der Meulen',
  };
  test.each([
    "O'Connor",
    'oconnor',
    'O´Connor',
    'po10482',
    'PO 10482',
    'PO–10482',
    'po-١٠٤٨٢',
    'connor sam',
    'laptops sam',
    'vandermeulen',
  ])('%j finds it however it is spaced, ordered or punctuated', query => {
    expect(searchFor(query)(order)).toBe(true);
  });
  test.each(['--', "''", 'amo', 'sam smith'])('%j finds nothing', query => {
    expect(searchFor(query)(order)).toBe(false);
  });
});

test('an id stays one segment of a path', () => {
  expect(fillPath(routes.decide, {id: 'PO/7?a=$&#'})).toBe(
    '/approvals/PO%2F7%3Fa%3D%24%26%23/decision',
  );
});
