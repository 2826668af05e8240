import { useKeyboard } from '@/services/device/keyboard';

export const useKeyboardOpen = () => useKeyboard(({ top }) => top !== null);
