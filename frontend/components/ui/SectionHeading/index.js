import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import styles from './styles';

export default function SectionHeading({ title, action }) {
  return (
    <View style={styles.row}>
      <Text variant="subheading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && <Button variant="ghost" compact {...action} />}
    </View>
  );
}
