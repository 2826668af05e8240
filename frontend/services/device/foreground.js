import { AppState, Platform } from 'react-native';

/** A hidden browser tab keeps running; a phone stops the app's timers. */
export const RUNS_IN_BACKGROUND = Platform.OS === 'web';

// iOS is 'inactive' under a system prompt and in the app switcher, where the app is still in sight.
export const isForeground = () => AppState.currentState !== 'background';

export function onForegroundChange(listener) {
  let previous = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (previous === isForeground()) return;
    previous = isForeground();
    listener(previous);
  });
  return () => subscription.remove();
}
