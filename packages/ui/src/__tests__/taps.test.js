import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, TapScope} from '..';

// Jest lays nothing out, so a test says where each control is.
let tops;
let clock = 0;
View.prototype.getBoundingClientRect = function () {
  return {x: 0, y: tops[this.props.accessibilityLabel] ?? 0};
};

const button = name => screen.getByRole('button', {name});

function tap(name, {after = 200, y = 0} = {}) {
  clock += after;
  fireEvent(button(name), 'pressIn');
  fireEvent.press(button(name), {
    nativeEvent: {changedTouches: [], pageX: 0, pageY: y, timestamp: clock},
  });
}

/** Draws `scene` again after each press that counted, and taps First. */
function tapFirst(scene) {
  const pressed = [];
  function Scene() {
    const [count, setCount] = useState(0);
    const control = (label, key = label) => (
      <Button
        key={key}
        label={label}
        onPress={() => setCount(pressed.push(label))}
      />
    );
    return scene(control, count);
  }
  tops = {};
  render(<Scene />);
  tap('First', {after: 1000});
  return pressed;
}

const mounts = (control, count) => control(count ? 'Second' : 'First');
const neighbours = control => [control('First'), control('Second')];

test.each([
  ['was mounted', mounts],
  [
    'was relabelled',
    (control, count) => control(count ? 'Second' : 'First', 'same'),
  ],
  [
    'was uncovered',
    (control, count) => (
      <>
        <TapScope>{control('Second')}</TapScope>
        {count === 0 && <TapScope>{control('First')}</TapScope>}
      </>
    ),
  ],
  [
    'moved',
    (control, count) => {
      tops.Second = count ? 0 : 60;
      return neighbours(control);
    },
  ],
])(
  'a control that %s under the finger ignores the second tap, and takes a later one',
  (_, scene) => {
    const pressed = tapFirst(scene);
    tap('Second', {after: 500, y: 48});
    expect(pressed).toEqual(['First']);
    tap('Second', {after: 1});
    expect(pressed).toEqual(['First', 'Second']);
  },
);

test('so does the same button, once it acts on the next document', () => {
  const pressed = tapFirst((control, count) => (
    <TapScope subject={`document ${count}`}>{control('First')}</TapScope>
  ));
  tap('First');
  expect(pressed).toEqual(['First']);
});

test.each([
  ['the same control', neighbours, () => tap('First')],
  [
    'a neighbour that was already there',
    neighbours,
    () => tap('Second', {y: 30}),
  ],
  ['a new control further away', mounts, () => tap('Second', {y: 49})],
  [
    'a keyboard or TalkBack',
    mounts,
    () => fireEvent.press(button('Second'), {nativeEvent: {}}),
  ],
  ['VoiceOver', mounts, () => fireEvent(button('Second'), 'accessibilityTap')],
])('a quick second press counts: %s', (_, scene, pressAgain) => {
  const pressed = tapFirst(scene);
  pressAgain();
  expect(pressed).toHaveLength(2);
});
