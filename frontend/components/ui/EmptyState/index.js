import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import styles from './styles';

/** With `heading`, its title is the screen's. */
export default function EmptyState({
  icon = 'file-tray-outline',
  tone = 'neutral',
  title,
  text,
  action,
  heading,
}) {
  return (
    <View style={styles.box}>
      <TintedIcon name={icon} tone={tone} size={64} />
      <Text
        variant="subheading"
        center
        style={styles.spaced}
        {...(heading && { role: 'heading', 'aria-level': 1 })}
      >
        {title}
      </Text>
      {text ? (
        <Text tone="secondary" center>
          {text}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}
