import { createContext, use, useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { space } from '@/styles/theme';

const isElsewhere = () => {};

const Reveal = createContext(isElsewhere);

/** Gives `reveal(view)`, which scrolls down as far as that view of the form needs to be seen. */
export const useReveal = () => use(Reveal);

/** A scroll view that keeps the focused field in sight when the keyboard takes part of its height. */
export default function FormScroll({ ref, ...scroll }) {
  const view = useRef(null);
  const scrolled = useRef(0);
  const visibleHeight = useRef(0);
  useImperativeHandle(ref, () => view.current);

  function reveal(part) {
    const scrollTo = (left, top, width, height) => {
      const y = Math.min(top, top + height + space.xl - visibleHeight.current);
      if (y > scrolled.current) view.current.scrollTo({ y });
    };
    part?.measureLayout(view.current.getInnerViewRef(), scrollTo, isElsewhere);
  }

  function noteHeight({ nativeEvent }) {
    visibleHeight.current = nativeEvent.layout.height;
    // Android's scroll view does this by itself.
    if (Platform.OS === 'ios') reveal(TextInput.State.currentlyFocusedInput());
  }

  return (
    <Reveal value={reveal}>
      <ScrollView
        ref={view}
        keyboardShouldPersistTaps="handled"
        onLayout={noteHeight}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        {...scroll}
      />
    </Reveal>
  );
}
