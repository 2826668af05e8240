import { Text as NativeText } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, textGrowth, tones, typography } from '@/styles/theme';
import styles from './styles';

const HEADING_LEVELS = { title: 1, barTitle: 1, heading: 2 };

const colorOf = (tone) => (tone === 'secondary' ? colors.textSecondary : (tones[tone]?.text ?? colors.text));

function SpokenText(props) {
  useAnnouncement([props.children].flat().join(''));
  return <NativeText {...props} />;
}

export default function Text({ variant = 'body', tone, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  const Element = ['alert', 'status'].includes(rest.role) ? SpokenText : NativeText;
  return (
    <Element
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={textGrowth[variant]}
      style={[styles.text, typography[variant], { color: colorOf(tone) }, center && styles.center, style]}
      {...rest}
    />
  );
}
