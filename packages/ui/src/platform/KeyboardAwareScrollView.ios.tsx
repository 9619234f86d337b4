import {useImperativeHandle, useRef, type Ref} from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import {space} from '../theme/metrics';

// For the hint or error under the field.
const ROOM_BELOW = space.xl;

/** iOS leaves the focused field behind the footer when the keyboard shrinks a scroll view. */
export function KeyboardAwareScrollView({
  ref,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & {ref?: Ref<ScrollView>}) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as React.RefObject<View>;
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current as ScrollView);

  function revealField({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A field that is not in this content is not measured.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > offset.current) {
          scroller.current?.scrollTo({y});
        }
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onLayout={revealField}
      onScroll={({nativeEvent}) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}
