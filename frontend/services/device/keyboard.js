import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

// Android tells of the keyboard only afterwards.
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

/**
 * `top` is the keyboard's upper edge, or null while it is closed. It is kept outside the screens, because a
 * screen that opens under a keyboard already up is told nothing.
 */
export const useKeyboard = create(() => ({ top: null }));

// With cross-fade transitions switched on, iOS can report the edge as 0.
Keyboard.addListener(`keyboard${MOMENT}Show`, ({ endCoordinates }) =>
  useKeyboard.setState({ top: endCoordinates.screenY || null }),
);
Keyboard.addListener(`keyboard${MOMENT}Hide`, () => useKeyboard.setState({ top: null }));
