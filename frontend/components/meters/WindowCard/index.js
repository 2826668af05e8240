import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import ProgressRing from '@/components/ui/ProgressRing';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import { needsValue } from '@/services/meters/standing';
import { monthText, windowText } from '@/services/meters/words';
import styles from './styles';

/** Where the month's readings stand. With `onPress` it is one card among others, and its words are a link. */
export default function WindowCard({ home, onPress }) {
  const { t } = useTranslation('meters');
  const cramped = useCramped();
  const { window, standings, sent, waiting, refused } = home;
  const Summary = onPress ? Tappable : View;
  const total = standings.length;
  const next = window?.open && standings.find(needsValue);
  const picture = window?.open ? (
    <ProgressRing value={sent} total={total} size={56} label={t('sentOf', { sent, total })} />
  ) : (
    <TintedIcon name="calendar" tone="neutral" />
  );

  return (
    <Card gradient={!onPress}>
      <Summary onPress={onPress} style={styles.top}>
        {!cramped && picture}
        <View style={styles.words}>
          <Text variant="small" tone="secondary">
            {window ? t('readingsFor', { month: monthText(window.period) }) : t('title')}
          </Text>
          <Text variant="subheading">{windowText(home)}</Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Summary>
      {waiting > 0 && <Text tone="warning">{t('waitingCount', { count: waiting })}</Text>}
      {refused > 0 && <Text tone="danger">{t('refusedCount', { count: refused })}</Text>}
      {next && (
        <Button
          variant={onPress ? 'secondary' : 'primary'}
          icon="create-outline"
          label={t('enter')}
          onPress={() => router.push(`/meters/${next.meter.id}`)}
        />
      )}
    </Card>
  );
}
