import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { goBack } from '@/services/navigation';
import styles from './styles';

export default function Header({ title, subtitle, back, onBack = goBack, action }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {back && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text variant={back ? 'barTitle' : 'title'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="barSubtitle" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}
