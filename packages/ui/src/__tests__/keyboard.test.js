import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  ScrollView,
  TextInput,
} from 'react-native';
import {Button, Page, Screen, Sheet, showToast, Toasts} from '..';

const footer = <Button label="Send" onPress={() => {}} />;
const FRAMES = {
  screen: (
    <Screen footer={footer}>
      <Page />
    </Screen>
  ),
  sheet: <Sheet title="Comment" onClose={() => {}} footer={footer} />,
};

const keyboard = (event, endCoordinates = {}) =>
  act(async () => DeviceEventEmitter.emit(event, {endCoordinates}));

afterEach(async () => {
  await keyboard('keyboardDidHide');
  jest.restoreAllMocks();
});

test('with no footer, a toast stays above the keyboard', async () => {
  render(<Toasts />);
  act(() => showToast({message: 'Approved', autoHide: false}));
  const screenY = Dimensions.get('window').height - 300;
  await keyboard('keyboardDidShow', {screenY, height: 300});
  expect(screen.getByTestId('toast')).toHaveStyle({marginBottom: 308});
});

describe.each(Object.entries(FRAMES))('in a %s', (_name, frame) => {
  beforeEach(async () => {
    render(frame);
    await act(async () => {});
  });

  test.each([
    ['a covered field is scrolled into sight', 0, 300, [[{y: 320}]]],
    ['a field in sight stays where it is', 400, 300, []],
    ['a field too tall to fit shows its top', 0, 60, [[{y: 500}]]],
  ])('%s', (_title, offset, height, scrolls) => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_content, report) => report(0, 500, 300, 96),
    });
    const scroller = screen.UNSAFE_getByType(ScrollView);
    scroller.instance.scrollTo.mockClear();
    fireEvent.scroll(scroller, {nativeEvent: {contentOffset: {y: offset}}});
    fireEvent(scroller, 'layout', {nativeEvent: {layout: {height}}});
    expect(scroller.instance.scrollTo.mock.calls).toEqual(scrolls);
  });

  test.each([
    ['stays above the keyboard in portrait', 844, 1],
    ['gives way to the keyboard in landscape', 390, 0],
  ])('the footer %s', async (_title, height, shown) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({height, fontScale: 1});
    await keyboard('keyboardDidShow');
    expect(screen.queryAllByRole('button', {name: 'Send'})).toHaveLength(shown);
    await keyboard('keyboardDidHide');
    expect(screen.getByRole('button', {name: 'Send'})).toBeVisible();
  });
});
