import * as Haptics from 'expo-haptics';

// A phone with no vibrator rejects, and nothing depends on the buzz.
const ignore = () => {};

export const hapticTick = () => Haptics.selectionAsync().catch(ignore);
export const hapticSuccess = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
export const hapticError = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore);
