import {randomUUID} from 'node:crypto';
import {createOrders, fileLeave, weekdayIn} from '@companion/demo-odoo';
import {idOf} from './odoo/support';
import {refusal} from './support/client';
import {withProxiedGateway} from './support/proxiedGateway';

const world = withProxiedGateway();

async function tablesHolding(text) {
  const tables = ['documents', 'alerts', 'intents'];
  const rows = await world.gateway.query(
    tables
      .map(name => `select '${name}' from ${name} t where t::text like $1`)
      .join(' union '),
    [`%${text}%`],
  );
  return rows.flatMap(Object.values).sort();
}

/** A purchase manager who has just approved an order from a supplier that nobody else uses. */
async function approveOrderFrom(supplier) {
  const {admin} = world.odoo;
  const person = await world.hire({
    groups: ['purchase.group_purchase_manager'],
  });
  const phone = await world.gateway.signIn(person.login);
  await phone.list('listApprovals');
  const [id] = await createOrders(await world.odoo.as('buyer'), 1, {
    partner_id: await admin.create('res.partner', {name: supplier}),
  });
  const item = await phone.item(idOf('order', id));
  await phone.download(item.pdfUrl);
  const clientId = randomUUID();
  const send = sender => sender.decide(item, 'approve', 'Hush', clientId);
  await send(phone);
  return {...person, phone, item, send};
}

test('the last sign-out erases the employee’s copies, and a repeat still takes effect once', async () => {
  const {login, desktop, phone, item, send} = await approveOrderFrom('Quiet');
  const leaveId = idOf(
    'leave',
    await fileLeave(desktop, {from: weekdayIn(9, 2)}),
  );
  await phone.withdraw(leaveId);
  await (await world.gateway.signIn(login)).signOut();
  expect(await tablesHolding(item.docNumber)).toEqual([
    'alerts',
    'documents',
    'intents',
  ]);

  await phone.signOut();
  for (const text of [item.docNumber, 'Quiet', 'Hush']) {
    expect(await tablesHolding(text)).toEqual([]);
  }
  expect(await world.gateway.query('select version from pdfs')).toEqual([]);

  const again = await world.gateway.signIn(login);
  expect(await send(again)).toMatchObject({steps: [{comment: 'Hush'}]});
  expect(
    world.proxy.calls.filter(path => path.endsWith('/button_approve')),
  ).toHaveLength(1);
  expect(await again.list('listApprovals', {q: 'Quiet'})).toHaveLength(1);
  expect(await again.list('listRequests')).toMatchObject([
    {id: leaveId, status: 'withdrawn'},
  ]);
});

test('what Odoo was still answering at sign-out is not kept', async () => {
  const {phone, item} = await approveOrderFrom('Slow');
  const held = world.proxy.hold('after', path =>
    path.endsWith('/purchase.order/web_search_read'),
  );
  const answer = phone.item(item.id).catch(error => error);
  const release = await held;
  await phone.signOut();
  release();
  expect(await answer).toMatchObject(refusal(401));
  expect(await tablesHolding('Slow')).toEqual([]);
});

test('repeating a decision does not show a document to someone who has lost the right, and their lists still work', async () => {
  const {userId, desktop, phone, send} = await approveOrderFrom('Former');
  await fileLeave(desktop, {from: weekdayIn(9, 2)});
  await world.odoo.admin.write('res.users', userId, {
    group_ids: [[6, 0, [await world.odoo.admin.ref('base.group_user')]]],
  });
  await expect(send(phone)).rejects.toMatchObject(refusal(404));
  expect(await phone.list('listApprovals')).toEqual([]);
  expect(await phone.list('listRequests')).toHaveLength(1);
});

test('other people’s leave is not read for an officer’s own requests', async () => {
  const officer = await world.connect('hr');
  const {cursor} = await officer.listChanges(undefined, {thorough: false});
  const {desktop} = await world.hire();
  const id = await fileLeave(desktop, {from: weekdayIn(9, 2)});
  expect(await officer.listChanges(cursor, {thorough: false})).toMatchObject({
    approvalIds: [idOf('leave', id)],
    requestIds: [],
  });
});
