import { Text as NativeText } from 'react-native';
import { colors, textGrowth, tones, typography } from '@/styles/theme';
import styles from './styles';

const HEADING_LEVELS = { title: 1, barTitle: 1, heading: 2 };

const colorOf = (tone) => (tone === 'secondary' ? colors.textSecondary : (tones[tone]?.text ?? colors.text));

export default function Text({ variant = 'body', tone, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={textGrowth[variant]}
      style={[styles.text, typography[variant], { color: colorOf(tone) }, center && styles.center, style]}
      {...rest}
    />
  );
}
