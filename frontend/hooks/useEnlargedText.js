import { PixelRatio } from 'react-native';
import { combinedScale, useTextSize } from '@/stores/text-size';
import { textGrowth, typography } from '@/styles/theme';

/** The style that adds the app's text size to the system's, which the phone applies by itself. */
export function useEnlargedText(variant) {
  const chosen = useTextSize();
  if (chosen === 1) return null;
  const system = PixelRatio.getFontScale();
  const capped = (scale) => Math.min(scale, textGrowth[variant] ?? scale);
  const factor = capped(combinedScale(system, chosen)) / capped(system);
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}
