import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { space } from '@/styles/theme';

const isElsewhere = () => {};

/** A scroll view that keeps the focused field in sight when the keyboard takes part of its height. */
export default function FormScroll({ ref, ...scroll }) {
  const view = useRef(null);
  const scrolled = useRef(0);
  useImperativeHandle(ref, () => view.current);

  function showFocusedField({ nativeEvent: { layout } }) {
    const reveal = (left, top, width, height) => {
      const y = Math.min(top, top + height + space.xl - layout.height);
      if (y > scrolled.current) view.current.scrollTo({ y });
    };
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      view.current.getInnerViewRef(),
      reveal,
      isElsewhere,
    );
  }

  // Android's scroll view and browsers do this by themselves.
  const following = Platform.OS === 'ios' && {
    onLayout: showFocusedField,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
  };
  return <ScrollView ref={view} keyboardShouldPersistTaps="handled" {...following} {...scroll} />;
}
