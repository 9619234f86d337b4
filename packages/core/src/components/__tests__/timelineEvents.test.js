import {timelineEvents} from '../timelineEvents';

const at = hour => `2027-03-01T${hour}:00:00Z`;
const step = (order, approverName, status, hour) => ({
  order,
  approverName,
  status,
  decidedAt: hour && at(hour),
});
const message = (kind, authorName, hour) => ({
  kind,
  authorName,
  text: '',
  sentAt: at(hour),
});
const eventsOf = trail =>
  timelineEvents(
    {status: 'pending', messages: [], queued: [], ...trail},
    Date.parse(at(20)),
  );

test('approvers who share an order wait together, or are next together', () => {
  const steps = [
    step(1, 'Ana', 'waiting'),
    step(1, 'Ben', 'waiting'),
    step(2, 'Cy', 'waiting'),
    step(2, 'Di', 'waiting'),
    step(3, 'Ed', 'waiting'),
  ];
  expect(eventsOf({steps}).map(({title, detail}) => detail ?? title)).toEqual([
    'Waiting for Ana',
    'Waiting for Ben',
    'Next',
    'Next',
    'Still to come',
  ]);
});

test('an unknown status claims nothing', () => {
  const steps = [step(1, 'Ana', 'unknown'), step(2, 'Ben', 'waiting')];
  expect(eventsOf({steps, status: 'unknown'})).toMatchObject([
    {title: 'Ana', detail: 'Other status', tone: 'neutral'},
    {title: 'Ben', detail: 'No decision yet', tone: 'neutral'},
  ]);
});

test('messages stand in the order of time among the decisions, before what is queued and what is open', () => {
  const events = eventsOf({
    steps: [
      step(2, 'Cy', 'waiting'),
      step(2, 'Ben', 'approved', 15),
      step(1, 'Ana', 'approved', 12),
    ],
    messages: [
      message('question', 'Ana', 10),
      message('answer', 'Rae', 11),
      message('reminder', 'Rae', 16),
      message('unknown', 'ERP', 13),
    ],
    queued: [{title: 'Your question'}],
  });
  expect(events.map(({title}) => title)).toEqual([
    'Question from Ana',
    'Answer from Rae',
    'Approved by Ana',
    'Message from ERP',
    'Approved by Ben',
    'Reminder from Rae',
    'Your question',
    'Waiting for Cy',
  ]);
});
