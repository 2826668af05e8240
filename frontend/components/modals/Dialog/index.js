import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import Layer from './Layer';
import styles from './styles';

export default function Dialog({ title, message, confirmLabel, cancelLabel, destructive, answer }) {
  const { t } = useTranslation();
  return (
    <Layer label={title} onClose={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.stage}>
        <View style={styles.dialog}>
          <Text variant="heading">{title}</Text>
          {message ? <Text tone="neutral">{message}</Text> : null}
          <View style={styles.buttons}>
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('confirm')}
              onPress={() => answer(true)}
            />
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
          </View>
        </View>
      </ScrollView>
    </Layer>
  );
}
