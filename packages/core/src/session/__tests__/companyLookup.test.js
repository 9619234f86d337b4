import {lookupKey} from '../companyLookup';

test.each([
  [' demo ', 'DEMO'],
  ['\u200eＤｅｍｏ\u00a0', 'DEMO'],
  ['erp.demo.example', 'erp.demo.example'],
  ['ERP.Demo.Example/', 'erp.demo.example'],
  [' https://erp.demo.example/ ', 'erp.demo.example'],
  ['HTTP://erp.demo.example./login?next=1', 'erp.demo.example'],
  ['https://erp.demo.example:443', 'erp.demo.example'],
  ['erp.demo.example:8443', 'erp.demo.example:8443'],
  ['https://other.example/x@erp.demo.example', 'other.example'],
  ['..', undefined],
  ['https://', undefined],
  ['  ', undefined],
])('%j is looked up as %j', (typed, key) => {
  expect(lookupKey(typed)).toBe(key);
});
