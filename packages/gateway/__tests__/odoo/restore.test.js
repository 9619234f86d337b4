import {createOrders, fileLeave, weekdayIn} from '@companion/demo-odoo';
import {ageMessages, idOf, runSql, withGateway} from './support';

const world = withGateway();

async function whileOdooIsDown(...statements) {
  const {odoo} = world;
  await odoo.kill();
  await runSql(odoo, 'postgres', ...statements);
  await odoo.restart();
}

test('after a backup is restored, the lists go back with it and later changes arrive', async () => {
  const {odoo} = world;
  const {login, desktop} = await world.hire();
  const [buyer, manager] = [await odoo.as('buyer'), await odoo.as('approver')];
  const [undone, later] = [
    await fileLeave(desktop, {from: weekdayIn(10, 2)}),
    await fileLeave(desktop, {from: weekdayIn(11, 2)}),
  ];
  await whileOdooIsDown(`create database backup template ${odoo.database}`);

  await manager.call('hr.leave', 'action_refuse', [[undone]]);
  await createOrders(buyer, 10);
  await ageMessages(odoo);
  // The employee's polls start from the last order's message, which only the approver can see.
  const approver = await world.phone('approver');
  const {counts} = await approver.call('listApprovals');
  const employee = await world.phone(login);
  const statuses = async () =>
    Object.fromEntries(
      (await employee.list('listRequests')).map(({id, status}) => [id, status]),
    );
  expect(await statuses()).toEqual({
    [idOf('leave', undone)]: 'rejected',
    [idOf('leave', later)]: 'pending',
  });

  await whileOdooIsDown(
    `drop database ${odoo.database} with (force)`,
    `alter database backup rename to ${odoo.database}`,
  );
  expect(await statuses()).toEqual({
    [idOf('leave', undone)]: 'pending',
    [idOf('leave', later)]: 'pending',
  });
  expect((await approver.call('listApprovals')).counts).toEqual({
    ...counts,
    pending: counts.pending - 10 + 1,
    rejected: counts.rejected - 1,
  });

  const {cursor: after} = await employee.call('pollAlerts');
  await manager.call('hr.leave', 'action_approve', [[later]]);
  expect(await employee.list('pollAlerts', {after})).toMatchObject([
    {kind: 'requestDecided', refId: idOf('leave', later)},
  ]);
});

test('when the newest message is merely deleted, nothing is missed and a quiet employee’s polls stay short', async () => {
  const {odoo} = world;
  const [person, other] = [await world.hire(), await world.hire()];
  const approver = await world.connect('approver');
  const quiet = await world.connect(person.login);
  const look = (connection, {cursor} = {}) =>
    connection.listChanges(cursor, {thorough: true});
  const floorOf = ({cursor}) => JSON.parse(cursor).floor;
  await createOrders(await odoo.as('buyer'));
  const deleted = await fileLeave(other.desktop, {from: weekdayIn(12, 2)});
  await ageMessages(odoo);
  const ofApprover = await look(approver);
  const ofQuiet = await look(quiet);
  expect(floorOf(ofQuiet)).toEqual(floorOf(ofApprover));

  await other.desktop.call('hr.leave', 'unlink', [[deleted]]);
  const filed = await fileLeave(person.desktop, {from: weekdayIn(12, 2)});
  const first = await look(approver, ofApprover);
  const second = await look(quiet, ofQuiet);
  expect(first.approvalIds).toContain(idOf('leave', filed));
  expect(second.requestIds).toEqual([idOf('leave', filed)]);
  expect(floorOf(first).id).toBeLessThan(floorOf(ofApprover).id);
  expect(floorOf(second)).toEqual(floorOf(first));
});
