import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, useState} from 'react';
import {Button, Dimensions} from 'react-native';
import {phone} from '../../../../../test/native/phone';
import {files} from '../files';
import {PdfView} from '../PdfView';
import {bytesOf} from './startApp';

const pdf = (extra = '') =>
  `%PDF-1.4 /Type /Pages ${'/Type /Page '.repeat(9)}${extra} %%EOF`;
const nativeView = () => screen.getByTestId('native-pdf');

async function open(contents) {
  await files.write('a.pdf', bytesOf(contents));
  const told = {
    ref: createRef(),
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  function Reader() {
    const [zoom, setZoom] = useState(1);
    const [password, setPassword] = useState();
    return (
      <>
        <PdfView
          {...told}
          path="a.pdf"
          label="PO-1"
          initialPage={2}
          password={password}
          zoom={zoom}
          onZoomChange={setZoom}
        />
        <Button title={`Reset ${zoom}`} onPress={() => setZoom(1)} />
        <Button title="Unlock" onPress={() => setPassword('secret')} />
      </>
    );
  }
  render(<Reader />);
  return told;
}

beforeEach(phone.reset);

test('opens at the given page, and jumps no further than the last', async () => {
  const {ref, onLoad, onPageChange} = await open(pdf());
  expect(nativeView().props.page).toBeUndefined();
  expect(nativeView().props.shownPage).toBe(2);
  act(() => ref.current.goToPage(50));
  expect(onLoad.mock.calls).toEqual([[9]]);
  expect(onPageChange.mock.calls).toEqual([[9]]);
});

test('a pinch does not reload the document, and a reset keeps the page', async () => {
  const {onLoad, onPageChange} = await open(pdf());
  const before = nativeView();
  fireEvent(before, 'pageChanged', 7);
  fireEvent(before, 'scaleChanged', 1.5);
  fireEvent(before, 'scaleChanged', 9);
  expect(nativeView() === before).toBe(true);
  expect(before.props.scale).toBe(1);

  fireEvent.press(screen.getByText('Reset 4'));
  expect(nativeView() === before).toBe(false);
  expect(nativeView().props).toMatchObject({shownPage: 7, scale: 1});
  expect(onPageChange.mock.calls).toEqual([[7]]);
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('turning the phone fits the new width at the same page', async () => {
  await open(pdf());
  fireEvent(nativeView(), 'pageChanged', 5);
  const window = Dimensions.get('window');
  act(() => Dimensions.set({window: {...window, width: window.height}}));
  expect(nativeView().props.shownPage).toBe(5);
});

test('asks for a password, then opens with it', async () => {
  const {onError, onLoad} = await open(pdf('/Encrypt'));
  expect(onLoad).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Unlock'));
  expect(onError.mock.calls).toEqual([['password']]);
  expect(onLoad).toHaveBeenCalledWith(9);
});

test('reports a file that is not a PDF', async () => {
  const {onError} = await open('<html>');
  expect(onError.mock.calls).toEqual([['damaged']]);
});
