import {
  answerProblem,
  canReturnFrom,
  requestAllows,
  currentStep,
  eformProblems,
  expenseProblems,
  readAnswer,
  returnToWorkProblem,
} from '../src';

describe('eForm answers', () => {
  const field = (type, more) => ({key: 'a', type, required: true, ...more});
  const optional = {required: false};
  const sizes = {options: ['S', 'M ']};

  test.each([
    [field('text'), '  ', {problem: 'required'}],
    [field('text', optional), '  ', {}],
    [field('text', {max: 3}), ' 😀😀😀 ', {value: '😀😀😀'}],
    [field('text', {max: 3}), 'four', {problem: 'tooLong'}],
    [field('number'), '0', {value: 0}],
    [field('number', {max: 10}), '10,0', {value: 10}],
    [field('number', {max: 10}), '10.5', {problem: 'overMax'}],
    [field('number', {max: 0}), 1, {problem: 'overMax'}],
    [field('number', optional), '1,234', {problem: 'ambiguous'}],
    [field('date'), '6 Jan 2027', {value: '2027-01-06'}],
    [field('date'), '01/02/2027', {problem: 'ambiguous'}],
    [field('choice', sizes), 'M ', {value: 'M '}],
    [field('choice', sizes), 'XL', {problem: 'notAnOption'}],
    [field('checkbox'), true, {value: true}],
    [field('checkbox'), false, {problem: 'required'}],
    [field('checkbox'), undefined, {problem: 'required'}],
    [field('checkbox', optional), false, {value: false}],
    [field('signature'), 'me', {problem: 'unknownType'}],
    [field('signature', optional), 'me', {}],
  ])('%j given %j reads as %j', (definition, typed, reading) => {
    expect(readAnswer(definition, typed)).toEqual(reading);
  });

  test.each([
    ['number', '5', 'wrongType'],
    ['text', true, 'wrongType'],
    ['checkbox', 'yes', 'wrongType'],
    ['date', '6 Jan 2027', 'notADate'],
  ])('a %s sent as %j is %s', (type, answer, problem) => {
    expect(answerProblem(field(type), answer)).toBe(problem);
  });

  test('a key is only a key', () => {
    const fields = ['a.b', 'x[0]', 'constructor', '__proto__'].map(key =>
      field('text', {key}),
    );
    expect(eformProblems(fields, {'a.b': 'one', 'x[0]': 'two'})).toEqual([
      {field: fields[2], problem: 'required'},
      {field: fields[3], problem: 'required'},
    ]);
  });
});

describe('an expense claim', () => {
  const options = {categories: ['Meals'], currencies: ['EUR', 'JPY']};
  const line = {
    date: '2027-01-06',
    category: 'Meals',
    amount: '0.10',
    description: '',
  };
  const problemsOf = changes =>
    expenseProblems(
      {title: 'Trip', currency: 'EUR', lines: [line], total: '0.1', ...changes},
      options,
    );

  test('may have 1 to 50 lines', () => {
    expect(problemsOf()).toEqual([]);
    expect(problemsOf({lines: Array(50).fill(line), total: '5'})).toEqual([]);
  });

  test.each([
    ['title', 'required', {title: ' '}],
    ['title', 'tooLong', {title: 'x'.repeat(201)}],
    ['currency', 'notAnOption', {currency: 'USD'}],
    ['lines', 'required', {lines: [], total: '0'}],
    ['lines', 'tooManyLines', {lines: Array(51).fill(line), total: '5.1'}],
    ['total', 'wrongTotal', {total: '0.11'}],
    ['amount', 'noDecimals', {currency: 'JPY'}],
  ])('is refused for %s: %s', (field, problem, changes) => {
    expect(problemsOf(changes)).toMatchObject([{field, problem}]);
  });

  test('names the line of each problem', () => {
    const lines = [
      {...line, amount: '0', category: ''},
      {...line, amount: '1.255', date: '2027-02-30'},
      {...line, category: 'Yachts', description: 'x'.repeat(201)},
    ];
    expect(problemsOf({lines, total: '1.355'})).toEqual([
      {line: 0, field: 'category', problem: 'required'},
      {line: 0, field: 'amount', problem: 'notPositive'},
      {line: 1, field: 'date', problem: 'notADate'},
      {line: 1, field: 'amount', problem: 'tooManyDecimals'},
      {line: 2, field: 'category', problem: 'notAnOption'},
      {line: 2, field: 'description', problem: 'tooLong'},
    ]);
  });
});

describe('a return to work', () => {
  const leave = {status: 'approved', startDate: '2027-02-01', hasReturn: false};
  const pending = {...leave, status: 'pending'};
  const returned = {...leave, hasReturn: true};

  test('is offered for approved leave that has none', () => {
    expect([leave, pending, returned].filter(canReturnFrom)).toEqual([leave]);
  });

  test.each([
    [undefined, leave, {}],
    ['leaveNotApproved', undefined, {}],
    ['leaveNotApproved', pending, {}],
    ['alreadyReturned', returned, {}],
    ['invalidDate', leave, {returnDate: '2027-02-30'}],
    ['beforeLeaveStart', leave, {returnDate: '2027-01-31'}],
    ['notesTooLong', leave, {notes: 'x'.repeat(1001)}],
  ])('has the problem %s', (problem, linked, changes) => {
    const request = {returnDate: '2027-02-01', notes: '', ...changes};
    expect(returnToWorkProblem(linked, request)).toBe(problem);
  });
});

describe('status', () => {
  const steps = [
    {order: 3, status: 'waiting'},
    {order: 1, status: 'approved'},
    {order: 2, status: 'waiting'},
  ];

  test('a pending request is at its first waiting step, and can be withdrawn', () => {
    expect(currentStep(steps, 'pending')).toBe(steps[2]);
    expect(steps.map(({order}) => order)).toEqual([3, 1, 2]);
    expect(requestAllows({status: 'pending'}, 'withdraw')).toBe(true);
  });

  test.each(['draft', 'approved', 'rejected', 'withdrawn'])(
    'one that is %s has no current step, and cannot',
    status => {
      expect(currentStep(steps, status)).toBeUndefined();
      expect(requestAllows({status}, 'withdraw')).toBe(false);
    },
  );
});
