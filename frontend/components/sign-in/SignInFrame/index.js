import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Card from '@/components/ui/Card';
import Contacts from '@/components/ui/Contacts';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useSettings } from '@/hooks/useSettings';
import styles from './styles';

export default function SignInFrame({ title, text, above, next, below, children }) {
  const { t } = useTranslation('signIn');
  const settings = useSettings();
  const keyboardOpen = useKeyboardOpen();
  const cramped = useCramped();
  return (
    <Screen centered>
      <View style={styles.column}>
        {!keyboardOpen && !cramped && (
          <View style={styles.brand}>
            <Image aria-hidden source={require('@/assets/images/logo.png')} style={styles.logo} />
            <Text variant="title" center>
              {t('appName')}
            </Text>
            <Text tone="secondary" center>
              {settings?.associationName || t('tagline')}
            </Text>
          </View>
        )}
        {!keyboardOpen && above}
        <Card style={styles.card}>
          <View style={styles.words}>
            <Text variant="heading">{title}</Text>
            <Text tone="secondary">{text}</Text>
          </View>
          {children}
        </Card>
        {next}
        <Contacts center title={t('help')} />
        <View style={styles.brand}>{below}</View>
      </View>
    </Screen>
  );
}
