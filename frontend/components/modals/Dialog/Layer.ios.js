import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/**
 * Not a modal: an answer often closes the sheet below as well, and when iOS is told to close a modal with
 * another on top, it closes only the upper one. The lower would stay and swallow every touch.
 */
export default function Layer({ label, onClose, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(label);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
