import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/styles/theme';
import styles from './styles';

export default function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      accessible
      accessibilityLabel={t('loading')}
      style={styles.spinner}
    />
  );
}
