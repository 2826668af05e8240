/** Ionicons with no font to load. The real one draws "?" for a name that it lacks; this one throws. */
export function ionicons() {
  const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
  return function Ionicons({ name }) {
    if (!(name in glyphs)) throw new Error(`Ionicons has no icon named "${name}".`);
    return null;
  };
}

/** The native half of Android's date and time dialogs. */
export const pickerDialog = () => ({ open: jest.fn(), dismiss: jest.fn() });

/** Its events come through React Native's own emitter, under a prefix. */
export function keyboardController() {
  const { DeviceEventEmitter, View } = require('react-native');
  const addListener = (name, listener) =>
    DeviceEventEmitter.addListener(`KeyboardController::${name}`, listener);
  return { KeyboardControllerView: View, KeyboardEvents: { addListener } };
}
