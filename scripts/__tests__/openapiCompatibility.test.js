import published from '../../docs/openapi.json';
import {breakingChanges} from '../openapi.compatibility';
import released from './fixtures/openapi-0.1.0.json';

test('the contract breaks no server or app that was built to 0.1.0', () => {
  expect(breakingChanges(released, published)).toEqual([]);
});

test.each([
  [
    'a new required field',
    ({ApprovalItem}) => ApprovalItem.required.push('category'),
  ],
  [
    'a field that is no longer required',
    ({Employee}) => Employee.required.pop(),
  ],
  ['a removed field', ({ApprovalItem}) => delete ApprovalItem.properties.dueAt],
  [
    'another type',
    ({Employee}) => (Employee.properties.number.type = 'integer'),
  ],
  ['a tighter limit', ({Device}) => (Device.properties.token.maxLength = 64)],
  ['a new status', ({Status}) => Status.enum.push('onHold')],
  [
    'a kind of request that no app asked for',
    ({FiledLeaveCancellation}) =>
      (FiledLeaveCancellation.properties.kind.const = 'overtime'),
  ],
  ['a removed route', (_, paths) => delete paths['/leaves']],
  [
    'a new route that every server would need',
    (_, paths) => delete paths['/absences'].get['x-feature'],
  ],
  [
    'a new required parameter',
    (_, paths) => (paths['/requests'].get.parameters[0].required = true),
  ],
])('%s is a breaking change', (_, change) => {
  const changed = JSON.parse(JSON.stringify(published));
  change(changed.components.schemas, changed.paths);

  expect(breakingChanges(released, changed)).not.toEqual([]);
});
