import {attachFile, createOrders, submitExpense} from '@companion/demo-odoo';
import {checkErp} from '../../../erp-check/src/checkErp';
import {PICTURE} from '../support/client';
import {idOf, stateOf, withGateway} from './support';

const world = withGateway();

test('check-erp passes, with its writing rules on', async () => {
  const {odoo, gateway} = world;
  const [buyer, approver, hr] = await Promise.all(
    ['buyer', 'approver', 'hr'].map(odoo.as),
  );
  // Enough for a second page.
  const order = (await createOrders(buyer, 26)).at(-1);
  await attachFile(buyer, 'purchase.order', order, {
    name: 'quote.png',
    content: PICTURE,
  });
  const expense = await submitExpense(approver, {name: 'Taxi', amount: 12});
  await hr.call('hr.expense', 'action_approve', [[expense]]);
  const phone = await world.phone('approver');
  const [decided] = await phone.list('listRequests', {status: 'approved'});

  const verdicts = [];
  await checkErp(
    {
      resolverUrl: `${gateway.origin}/resolver`,
      code: 'ODOO',
      token: phone.tokens.access_token,
      testRecords: {
        approvalId: idOf('order', order),
        decidedRequestId: decided.id,
        mayCreate: true,
      },
    },
    verdict => verdicts.push(verdict),
  );

  const rulesThat = wanted =>
    verdicts.filter(({outcome}) => outcome === wanted);
  expect(rulesThat('fail')).toEqual([]);
  // There is no TLS on loopback, and Odoo has no eForms.
  expect(rulesThat('skip').map(({rule}) => rule)).toEqual([
    'pins',
    'eform-templates',
  ]);
  expect(await stateOf(buyer, 'purchase.order', order)).toBe('purchase');
});
