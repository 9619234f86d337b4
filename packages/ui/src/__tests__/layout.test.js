import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions, Modal} from 'react-native';
import {
  Badge,
  Card,
  Chips,
  HeaderPanel,
  Screen,
  Sheet,
  showToast,
  Text,
  Toasts,
} from '..';

const LONG = 'X'.repeat(100_000);
const layOut = (view, layout) =>
  fireEvent(view, 'layout', {nativeEvent: {layout}});

test('very long text is clamped in cards, headers and toasts', () => {
  jest.useFakeTimers();
  render(
    <>
      <HeaderPanel title={LONG} subtitle={LONG} />
      <Card tone="primary">
        <Text>{LONG}</Text>
        <Badge tone="primary" label={LONG} />
      </Card>
      <Toasts />
    </>,
  );
  expect(
    screen.getAllByText(LONG).map(({props}) => props.numberOfLines),
  ).toEqual([2, 2, 4, 4]);
  act(() => showToast({message: `${LONG} approved`}));
  expect(screen.getByText(/^X{120}…X{111} approved$/)).toBeOnTheScreen();
  jest.useRealTimers();
});

test('a toast stays above a footer, however tall it grows', () => {
  jest.useFakeTimers();
  render(
    <>
      <Screen footer={<Text>Approve</Text>} />
      <Toasts />
    </>,
  );
  act(() => showToast({message: 'Saved'}));
  layOut(screen.getByTestId('footer'), {
    y: Dimensions.get('window').height - 200,
  });
  expect(screen.getByTestId('toast')).toHaveStyle({marginBottom: 208});
  jest.useRealTimers();
});

test('chips hint at more until the last is in view', () => {
  render(<Chips label="Status" options={[{value: 'all', label: 'All'}]} />);
  const row = screen.getByLabelText('Status');
  layOut(row, {width: 320});
  fireEvent(row, 'contentSizeChange', 420);
  expect(screen.getByTestId('more-chips')).toBeOnTheScreen();
  fireEvent.scroll(row, {nativeEvent: {contentOffset: {x: 100}}});
  expect(screen.queryByTestId('more-chips')).toBeNull();
});

test('a sheet is transparent and not animated by the system, so iOS can pop its screen as it closes', () => {
  jest.useFakeTimers();
  render(<Sheet title="Approve" />);
  const {transparent, animationType} = screen.UNSAFE_getByType(Modal).props;
  expect([transparent, animationType]).toEqual([true, undefined]);
  jest.useRealTimers();
});
