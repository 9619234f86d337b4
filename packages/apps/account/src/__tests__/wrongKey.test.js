import {
  ERP,
  json,
  network,
  pinsOf,
  setUpOtherCompany,
} from '../../../../core/src/network/__tests__/otherCompany';
import {render, screen, waitFor} from '@testing-library/react-native';
import {modules} from '../../../../../src/App';
import {foreground, press} from '../../../../../test/app';

const acme = setUpOtherCompany(modules);

const ITEM = {
  id: '1',
  version: '1',
  docType: 'Invoice',
  docNumber: 'INV-1',
  requesterName: 'Rui Costa',
  routedAt: '2026-01-05T09:00:00Z',
  status: 'pending',
  documentStatus: 'pending',
  pdfUrl: null,
  fields: [],
  lines: [],
  steps: [],
};
const DECISION = '/api/approvals/1/decision';

test('a wrong key gets its message and no way round, and the queue waits for the right one', async () => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  acme.answers['/api/approvals?status=pending'] = json({
    items: [ITEM],
    total: 1,
    counts: {pending: 1, approved: 0, rejected: 0},
  });
  acme.answers['/api/approvals/1'] = json(ITEM);
  acme.answers[DECISION] = json({
    ...ITEM,
    status: 'approved',
    documentStatus: 'approved',
  });
  await acme.open();
  render(<acme.app.App />);
  await press(/INV-1/);
  await press('Approve');
  acme.showKey(ERP, pinsOf('impostor')[0]);
  await press('Confirm approval');

  await screen.findByText(
    /queued decisions are safe.*security key is not the one your company published/,
  );
  const tries = network.attempts.length;
  await press('Send now');
  await waitFor(() => expect(network.attempts.length).toBeGreaterThan(tries));
  await screen.findByText('Queued');
  expect(acme.callsTo(DECISION)).toEqual([]);

  acme.showKey(ERP, pinsOf(ERP)[0]);
  await foreground();
  expect(await screen.findByText('INV-1 approved')).toBeOnTheScreen();
  expect(acme.callsTo(DECISION)).toHaveLength(1);
});
