import { Platform, StyleSheet } from 'react-native';
// The package's root would also load and start Reanimated, which nothing here needs.
import { KeyboardControllerView, KeyboardEvents } from 'react-native-keyboard-controller/src/bindings';
import { create } from 'zustand';

/**
 * `top` is the keyboard's upper edge, or null while it is closed. It is kept outside the screens, because a
 * screen that opens under a keyboard already up is told nothing.
 */
export const useKeyboard = create(() => ({ top: null }));

const heights = { window: 0, keyboard: 0 };

function measured(part, height) {
  heights[part] = height;
  useKeyboard.setState({ top: heights.keyboard > 0 ? heights.window - heights.keyboard : null });
}

// React Native's own events miss a change of height on Android, as from letters to digits. When a sheet opens or
// closes there, only the "Did" events come.
for (const moment of Platform.OS === 'ios' ? ['Will'] : ['Will', 'Did']) {
  KeyboardEvents.addListener(`keyboard${moment}Show`, ({ height }) => measured('keyboard', height));
  KeyboardEvents.addListener(`keyboard${moment}Hide`, () => measured('keyboard', 0));
}

/** Holds the whole app. The keyboard is reported only while this is mounted. */
export const KeyboardFrame = ({ children }) => (
  <KeyboardControllerView
    enabled
    statusBarTranslucent
    navigationBarTranslucent
    preserveEdgeToEdge
    style={StyleSheet.absoluteFill}
    onLayout={({ nativeEvent }) => measured('window', nativeEvent.layout.height)}
  >
    {children}
  </KeyboardControllerView>
);
