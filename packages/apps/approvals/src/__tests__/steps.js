import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {press, type} from '../../../../../test/app';

export const PO = {id: 'po-10482', number: 'PO-10482'};
export const INVOICE = {id: 'inv-20931', number: 'INV-20931'};

export const queryButton = name => screen.queryByRole('button', {name});
export const search = text => type('Search approvals', text);

export const cards = () => screen.queryAllByTestId('card');
export const queryCard = text =>
  cards().find(card => within(card).queryAllByText(text).length > 0);
export const findCard = text =>
  waitFor(() => {
    expect(Boolean(queryCard(text))).toBe(true);
    return queryCard(text);
  });
export const expectOnCard = (number, text) =>
  waitFor(() => within(queryCard(number)).getByText(text));
export const expectReadyOffline = number =>
  waitFor(() =>
    expect(
      within(queryCard(number)).queryAllByLabelText('Not ready offline').length,
    ).toBe(0),
  );
export const expectNoCard = number =>
  waitFor(() => expect(Boolean(queryCard(number))).toBe(false));

export const openItem = async number => fireEvent.press(await findCard(number));
export const openSegment = name => press(new RegExp(`^${name}`), 'radio');
export const pullToRefresh = () =>
  screen.UNSAFE_getAllByProps({refreshing: false})[0].props.onRefresh();

export async function decide(number, action = 'Approve', comment = '') {
  await openItem(number);
  await press(action);
  await type('Comment', comment);
  await press(action === 'Approve' ? 'Confirm approval' : 'Confirm rejection');
  await screen.findByLabelText('Search approvals');
}

export const applied = async office => (await office.ledger()).decisions;
export const expectHeld = (office, count) =>
  waitFor(async () => expect((await office.state()).held).toBe(count));
