import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import styles from './styles';

export default function EmptyState({ icon = 'file-tray-outline', tone = 'neutral', title, text, action }) {
  return (
    <View style={styles.box}>
      <TintedIcon name={icon} tone={tone} size={64} />
      <Text variant="subheading" center style={styles.spaced}>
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
