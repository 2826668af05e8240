import { Text as NativeText } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCramped } from '@/hooks/useCramped';
import { useEnlargedText } from '@/hooks/useEnlargedText';
import { colors, textGrowth, tones, typography } from '@/styles/theme';
import { hasLongWord, withSoftHyphens } from './hyphens';
import styles from './styles';

const HEADING_LEVELS = { title: 1, barTitle: 1, heading: 2 };

const colorOf = (tone) => (tone === 'secondary' ? colors.textSecondary : (tones[tone]?.text ?? colors.text));

function LongWords({ children, ...props }) {
  const cramped = useCramped();
  return (
    // Android heeds soft hyphens only while its own hyphenation is on.
    <NativeText android_hyphenationFrequency={cramped ? 'normal' : 'none'} {...props}>
      {cramped ? withSoftHyphens(children) : children}
    </NativeText>
  );
}

const Words = (props) => (hasLongWord(props.children) ? <LongWords {...props} /> : <NativeText {...props} />);

function SpokenText(props) {
  useAnnouncement([props.children].flat().join(''));
  return <Words {...props} />;
}

export default function Text({ variant = 'body', tone, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  const enlarged = useEnlargedText(variant);
  const Element = ['alert', 'status'].includes(rest.role) ? SpokenText : Words;
  return (
    <Element
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={textGrowth[variant]}
      style={[
        styles.text,
        typography[variant],
        enlarged,
        { color: colorOf(tone) },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}
