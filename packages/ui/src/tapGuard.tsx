import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
} from 'react';
import type {GestureResponderEvent, View} from 'react-native';
import {tapOf, type Tap} from './platform/tapOf';
import {TOUCH_TARGET} from './theme/metrics';

const DOUBLE_TAP_MS = 500;

type Position = {x: number; y: number};
/** A control is a new one whenever its meaning changes. */
type Control = {meaning?: string; position(): Position | undefined};
type Scope = {parent?: Scope; subject?: string; controls: Set<Control>};

const ScopeContext = createContext<Scope>({controls: new Set()});

/**
 * Controls that are shown and covered together, as those of a screen, a pane or a sheet are.
 * Give it a `subject` where the same controls go on to act on something else, such as the next document.
 */
export function TapScope({
  subject,
  children,
}: PropsWithChildren<{subject?: string}>) {
  const parent = useContext(ScopeContext);
  const scope = useMemo(
    () => ({parent, subject, controls: new Set<Control>()}),
    [parent, subject],
  );
  return <ScopeContext value={scope}>{children}</ScopeContext>;
}

type Positions = Map<Control, Position | undefined>;

let atPressIn: Positions = new Map();
let last: (Tap & {control: Control; positions: Positions}) | undefined;

const distance = (one: Position, other: Position) =>
  Math.hypot(one.x - other.x, one.y - other.y);

function isStray(tap: Tap, control: Control) {
  if (
    !last ||
    last.control === control ||
    Math.abs(tap.time - last.time) > DOUBLE_TAP_MS ||
    distance(tap, last) > TOUCH_TARGET
  ) {
    return false;
  }
  const before = last.positions.get(control);
  const now = control.position();
  return !before || !now || distance(before, now) > 1;
}

/** Tells a press from the second half of a double tap, landing on a control that the first half brought there. */
export function useTapGuard(meaning?: string) {
  const ref = useRef<View>(null);
  const {controls} = useContext(ScopeContext);
  const control = useMemo(
    () => ({
      controls,
      meaning,
      position: () => ref.current?.getBoundingClientRect(),
    }),
    [controls, meaning],
  );
  useLayoutEffect(() => {
    controls.add(control);
    return () => {
      controls.delete(control);
    };
  }, [controls, control]);

  // While the finger is down, so that its lifting does not wait for this.
  function measure() {
    atPressIn = new Map([...controls].map(each => [each, each.position()]));
  }

  function accepts(event?: GestureResponderEvent) {
    const tap = event && tapOf(event);
    if (tap && isStray(tap, control)) {
      return false;
    }
    last = tap && {...tap, control, positions: atPressIn};
    return true;
  }
  return {ref, measure, accepts};
}
