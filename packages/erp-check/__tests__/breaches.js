import {randomUUID} from 'node:crypto';

const COMPANY = /companies\/DEMO/;
const APPROVALS = /^GET \/api\/approvals\?/;
const SEARCH = /approvals\?q=/;
const PDF = /\/pdf\//;
const REQUESTS = /^GET \/api\/requests(\?|$)/;
const DECISION = /\/decision$/;
const SUBMISSION = /^POST \/api\/requests$/;
const WITHDRAWAL = /\/withdrawal$/;

const reply = (on, change) => ({on, reply: change});
const replyHas = (on, parts) => reply(on, all => Object.assign(all, parts));
const body = (on, change) => reply(on, ({json}) => change(json));
const bodyHas = (on, fields) => body(on, json => Object.assign(json, fields));
const rowsHave = (on, fields) =>
  body(on, ({items}) => items.forEach(row => Object.assign(row, fields)));
const request = (on, change) => ({on, request: change});
const query = (on, change) => request(on, ({url}) => change(url.searchParams));
const searchText = change => query(SEARCH, q => q.set('q', change(q.get('q'))));
const newKey = (on, name) =>
  request(on, ({json}) => (json[name] = randomUUID()));
const signsIn = on =>
  request(
    on,
    (call, {target}) => (call.authorization = `Bearer ${target.token}`),
  );
const restamps = (on, field) => {
  let seconds = 0;
  return body(on, json => (json[field] = new Date(++seconds * 1000)));
};
const firstField = fields =>
  body(/eform-templates/, ({items}) =>
    Object.assign(items[0].fields[0], {required: true, ...fields}),
  );

/** For each rule, servers that break it, by what the reason must say. */
export const BREACHES = {
  company: {
    'answered 404': replyHas(COMPANY, {status: 404}),
    'signIn.clientId': body(COMPANY, json => delete json.signIn.clientId),
    'mobileEnabled is false': bodyHas(COMPANY, {mobileEnabled: false}),
  },
  'unknown-company': {
    'answered 403': replyHas(/companies\/.{36}/, {status: 403}),
  },
  'company-by-host': {
    'leads to OTHER': bodyHas(/companies\/127/, {code: 'OTHER'}),
  },
  origins: {
    'two distinct pins': body(COMPANY, ({origins: [{pins}]}) =>
      pins.fill(pins[0]),
    ),
    'more than an origin': body(COMPANY, ({origins: [first]}) => {
      first.origin += '/api';
    }),
    'is not HTTPS': body(COMPANY, ({signIn}) => {
      signIn.authorizationEndpoint = 'http://login.invalid/authorize';
    }),
    'on no listed origin': body(COMPANY, ({signIn}) => {
      signIn.tokenEndpoint = 'https://login.invalid/token';
    }),
  },
  pins: {
    'matches no pin': body(COMPANY, ({origins}) => origins[0].pins.shift()),
  },
  profile: {
    'sent text/html, not JSON': replyHas(/\/me/, {
      json: undefined,
      bytes: '<html>',
      headers: {'content-type': 'text/html'},
    }),
    'accepts no redirect': replyHas(/\/me/, {
      status: 302,
      headers: {location: '/login'},
    }),
  },
  'token-required': {'/api/leaves answered 200': signsIn(/\/leaves/)},
  'not-found': {
    'answered 500': replyHas(/requests\//, {status: 500}),
    reason: replyHas(/approvals\//, {json: {error: 'none'}}),
  },
  clock: {
    'says Sat, 01 Jan 2000': reply(/\/me/, ({headers}) => {
      headers.date = 'Sat, 01 Jan 2000 00:00:00 GMT';
    }),
  },
  'approval-tabs': {
    'items[0].amount': rowsHave(APPROVALS, {amount: 12.5}),
    twice: query(APPROVALS, given => given.delete('cursor')),
    'a page of 24 rows': body(/status=approved/, ({items}) => items.pop()),
    'but a total of': bodyHas(APPROVALS, {nextCursor: null}),
    'then of 1': bodyHas(/cursor=/, {total: 1}),
    'which is approved': rowsHave(/status=rejected/, {status: 'approved'}),
    'counts says': body(APPROVALS, ({counts}) => counts.pending++),
    'no decidedAt': rowsHave(APPROVALS, {decidedAt: null}),
    'newest decision first': body(APPROVALS, ({items}) => items.reverse()),
  },
  'approval-detail': {
    'other alone': bodyHas(/approvals\/[^/]+$/, {version: 'other'}),
  },
  search: {
    'does not match': request(SEARCH, ({url}) => {
      url.search = 'status=rejected';
    }),
    '(approved)': body(SEARCH, page => {
      page.items = page.items.filter(({status}) => status === 'pending');
      Object.assign(page, {total: page.items.length, nextCursor: null});
    }),
  },
  'search-text': {
    misses: searchText(q => (q === q.toLowerCase() ? 'no such name' : q)),
    '"%%" finds': searchText(q => q.replace('%%', 'er')),
  },
  'wide-search': {
    'does not match': query(SEARCH, given => given.delete('status')),
    misses: searchText(q => (q.includes(' ') ? 'no such words' : q)),
  },
  'request-search': {
    'does not match': query(REQUESTS, given => given.delete('q')),
    misses: bodyHas(/requests\?q=/, {items: [], total: 0}),
  },
  'approval-changes': {
    'no changesCursor': bodyHas(APPROVALS, {changesCursor: null}),
    'given as changed': bodyHas(/approval-changes/, {removedIds: ['po-1']}),
    'the changes count': body(
      /approval-changes/,
      ({counts}) => counts.pending++,
    ),
  },
  attachments: {
    'answered 404': replyHas(/attachments/, {status: 404}),
    'its entry says 1': body(REQUESTS, ({items}) =>
      items.forEach(({attachments}) =>
        attachments.forEach(file => (file.bytes = 1)),
      ),
    ),
    'without a token': signsIn(/attachments/),
  },
  'opt-in-kinds': {
    'has the kind reminder': rowsHave(/alerts/, {kind: 'reminder'}),
  },
  absences: {
    'is not in': bodyHas(/absences/, {
      items: [
        {
          name: 'Ada',
          startDate: '1999-01-04',
          startHalf: false,
          endDate: '1999-01-04',
          endHalf: false,
        },
      ],
    }),
  },
  'question-repeat': {
    'posted 0 questions': newKey(/questions/, 'clientId'),
    'changed the version': bodyHas(/questions/, {version: 'other'}),
  },
  'upload-name': {
    'is listed as': body(
      SUBMISSION,
      ({attachments: [file]}) => (file.name = encodeURIComponent(file.name)),
    ),
  },
  pdf: {
    'is not a PDF': replyHas(PDF, {bytes: '<html>Sign in</html>'}),
    'is cut short': reply(PDF, all => (all.bytes = all.bytes.subarray(0, 99))),
    'answered 302': replyHas(PDF, {status: 302, headers: {location: '/'}}),
    'pdfBytes says 1': rowsHave(APPROVALS, {pdfBytes: 1}),
    25000000: reply(PDF, all => (all.bytes = Buffer.alloc(25_000_001))),
  },
  'pdf-token-required': {'answered 200': signsIn(PDF)},
  'request-list': {
    'newest submission first': body(REQUESTS, ({items}) => items.reverse()),
    'items[0].submittedAt': rowsHave(REQUESTS, {
      submittedAt: '2027-01-06 9:00',
    }),
  },
  'request-filters': {
    'kind=leave has': query(REQUESTS, given => given.delete('kind')),
    'status filters find': bodyHas(/status=rejected/, {items: [], total: 0}),
  },
  'request-timeline': {
    'lacks decidedAt or decidedBy': rowsHave(REQUESTS, {decidedBy: null}),
    'lacks withdrawnAt': rowsHave(REQUESTS, {
      status: 'withdrawn',
      withdrawnAt: null,
    }),
    'not the same alone': bodyHas(/requests\//, {id: 'other'}),
  },
  'leave-types': {'appears twice': rowsHave(/leave-types/, {id: 'annual'})},
  calendar: {
    'workingWeekdays[0]': bodyHas(/calendar/, {workingWeekdays: [0, 1, 2]}),
    'is empty': bodyHas(/calendar/, {workingWeekdays: []}),
    'is not between': body(/calendar/, ({holidays}) =>
      holidays.push({date: '1999-12-25', name: 'Christmas'}),
    ),
    'both from and to': bodyHas(/from=(.+)&to=\1/, {holidays: []}),
  },
  'booked-leave': {
    'ends before it starts': rowsHave(/\/leaves/, {endDate: '1999-01-01'}),
  },
  'eform-templates': {
    'no type signature': firstField({type: 'signature'}),
    'without options': firstField({type: 'choice', options: []}),
    'appears twice': body(/eform-templates/, ({items: [{fields}]}) =>
      fields.push(fields[0]),
    ),
  },
  'expense-options': {
    'currencies[0]': bodyHas(/expense-options/, {currencies: ['€']}),
  },
  alerts: {
    'comes again': query(/alerts/, given => given.delete('after')),
    'oldest first': body(/alerts/, ({items}) =>
      items.push({...items[0], id: 'old', createdAt: new Date(0)}),
    ),
  },
  'alerts-wait': {
    'the answer took': query(/alerts/, given => given.delete('wait')),
  },
  'reject-needs-comment': {
    'became rejected all the same': {
      on: DECISION,
      request: ({json}) => (json.comment = 'None'),
      reply: all => Object.assign(all, {status: 422, json: {reason: 'blank'}}),
    },
    'answered 200': request(DECISION, ({json}) => (json.comment = 'None')),
  },
  'decision-version': {
    'answered 200': request(DECISION, ({url, json}, {office}) => {
      json.version = office.document({id: url.pathname.split('/')[3]}).version;
    }),
    'reason conflict, not changed': bodyHas(DECISION, {reason: 'conflict'}),
    'lacks the current item': bodyHas(DECISION, {item: null}),
  },
  'decision-repeat': {
    'answered 409': newKey(DECISION, 'clientId'),
    'a different result': restamps(DECISION, 'decidedAt'),
    'left it pending': bodyHas(DECISION, {status: 'pending'}),
  },
  'decision-conflict': {'answered 200': replyHas(DECISION, {status: 200})},
  'submit-repeat': {
    'lacks the localId': bodyHas(SUBMISSION, {localId: null}),
    'one localId filed both': {
      on: SUBMISSION,
      request(call) {
        call.localId = call.json.localId;
        call.json.localId = randomUUID();
      },
      reply: ({json}, {localId}) => (json.localId = localId),
    },
  },
  'submit-refusal': {
    'answered 200': request(SUBMISSION, ({json}) => (json.payload.total = '1')),
    'no detail': bodyHas(SUBMISSION, {detail: null}),
  },
  'withdraw-repeat': {
    'did not come back withdrawn': bodyHas(WITHDRAWAL, {withdrawnAt: null}),
    'changed withdrawnAt': restamps(WITHDRAWAL, 'withdrawnAt'),
  },
  'withdraw-conflict': {
    'lacks the current request': bodyHas(WITHDRAWAL, {request: null}),
  },
  'upload-repeat': {
    'two different uris': body(/files/, json => (json.uri = randomUUID())),
  },
  devices: {'answered 404': replyHas(/^DELETE/, {status: 404})},
};
