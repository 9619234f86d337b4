import {createOrders} from '@companion/demo-odoo';
import {idOf} from './odoo/support';
import {eventually, withProxiedGateway} from './support/proxiedGateway';

const world = withProxiedGateway();

const readsHistory = path => path.endsWith('mail.message/search_read');
const readRows = () =>
  world.gateway.query('select id from documents where content is not null');

async function signOutWithNothingLeft(phone) {
  await phone.signOut();
  expect(await world.gateway.query('select id from documents')).toEqual([]);
}

test('the first list is prepared during the sign-in, and still has what was routed since', async () => {
  const phone = await world.gateway.signIn('approver');
  const prepared = await eventually(async () => {
    const rows = await readRows();
    expect(rows).not.toEqual([]);
    return rows.map(({id}) => id);
  });
  const [order] = await createOrders(await world.odoo.as('buyer'));
  world.proxy.calls.length = 0;

  const {items, counts} = await phone.call('listApprovals');
  expect(items.map(({id}) => id).sort()).toEqual(
    [...prepared, idOf('order', order)].sort(),
  );
  expect(counts.pending).toBe(items.length);
  expect(counts.approved).toBeGreaterThan(0);
  expect(world.proxy.calls.filter(readsHistory)).toEqual([]);
  await signOutWithNothingLeft(phone);
});

test('neither the tokens, with the profile, nor another process wait for the preparation', async () => {
  const twin = await world.gateway.startTwin();
  const held = world.proxy.hold('after', path => path.endsWith('has_group'));
  const phone = await world.gateway.signIn('approver');
  const release = await held;

  const first = await phone.through(twin).call('listApprovals');
  const [item] = first.items;
  await phone.through(twin).decide(item, 'approve');
  release();

  const later = await phone.call('listApprovals');
  expect(later.counts).toEqual({
    ...first.counts,
    pending: first.counts.pending - 1,
    approved: first.counts.approved + 1,
  });
  expect(await phone.call('getProfile')).toEqual({
    ...phone.tokens.companion_profile,
    changeTags: expect.anything(),
  });
  await signOutWithNothingLeft(phone);
  await twin.stop();
});

test('a sign-out during the preparation leaves nothing behind', async () => {
  const held = world.proxy.hold('after', path =>
    path.endsWith('mail.message/web_search_read'),
  );
  const phone = await world.gateway.signIn('employee');
  const release = await held;
  await phone.signOut();
  release();

  await eventually(() =>
    expect(world.gateway.log()).toContain('Preparing the first list failed'),
  );
  expect(
    await world.gateway.query(
      'select id from documents union select id from accounts where changes_cursor is not null',
    ),
  ).toEqual([]);
  expect(await world.gateway.stop()).toBe(0);
});
