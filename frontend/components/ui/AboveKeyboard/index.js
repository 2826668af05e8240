import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboard } from '@/services/device/keyboard';

/**
 * A full-screen view whose content ends where the keyboard begins; neither iOS nor edge-to-edge Android
 * resizes the app. KeyboardAvoidingView misses a keyboard that is already open, and on Android it keeps a
 * gap as high as the system bars after the keyboard has closed.
 */
export default function AboveKeyboard({ style, children }) {
  const keyboardTop = useKeyboard(({ top }) => top);
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(height - keyboardTop, 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
