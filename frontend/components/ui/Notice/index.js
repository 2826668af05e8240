import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCramped } from '@/hooks/useCramped';
import { tones } from '@/styles/theme';
import styles from './styles';

export const TONE_ICONS = {
  brand: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  text,
  action,
  style,
  children,
}) {
  const cramped = useCramped();
  useAnnouncement(tone === 'danger' && [title, text].filter(Boolean).join('. '));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.box, !cramped && styles.row, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} tone={tone} />
      <View style={[styles.words, !cramped && styles.fill]}>
        {title ? <Text variant="label">{title}</Text> : null}
        {text ? <Text>{text}</Text> : null}
        {children}
        {action && <Button variant="secondary" compact style={styles.action} {...action} />}
      </View>
    </View>
  );
}
