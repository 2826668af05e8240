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
import { useApartment } from '@/hooks/useApartment';
import { useCramped } from '@/hooks/useCramped';
import { needsValue } from '@/services/meters/standing';
import { windowWords } from '@/services/meters/words';
import OtherApartment from './OtherApartment';
import styles from './styles';

const COUNT_TONES = {
  refused: 'danger',
  waiting: 'warning',
  missed: 'warning',
  inReview: 'info',
  superseded: 'info',
};

/** Where the month's readings stand. With `onPress` it is one card among others, and its words are a link. */
export default function WindowCard({ home, onPress }) {
  const { t } = useTranslation('meters');
  const cramped = useCramped();
  const { apartment, apartments } = useApartment();
  const others = apartments.filter((other) => other !== apartment);
  const { window, standings, sent, total } = home;
  const { title, line } = windowWords(home);
  const Summary = onPress ? Tappable : View;
  const next = standings.find(needsValue);
  const picture = window?.open ? (
    <ProgressRing value={sent} total={total} size={48} label={t('sentOf', { sent, total })} />
  ) : (
    <TintedIcon name="calendar" tone="neutral" />
  );

  return (
    <Card gradient={!onPress} style={onPress && styles.onHome}>
      <Summary onPress={onPress} style={styles.top}>
        {!cramped && picture}
        <View style={styles.words}>
          <Text variant={onPress ? 'label' : 'subheading'}>
            {others.length > 0 && window?.open && sent === total
              ? `${t('apartmentShort', apartment)}: ${title.toLowerCase()}`
              : title}
          </Text>
          {line && (
            <Text variant="small" tone="secondary">
              {line}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Summary>
      {Object.entries(COUNT_TONES)
        .filter(([name]) => home[name] > 0)
        .map(([name, tone]) => (
          <Text key={name} tone={tone}>
            {t(`${name}Count`, { count: home[name] })}
          </Text>
        ))}
      {next && (
        <Button
          variant={onPress ? 'secondary' : 'primary'}
          icon="create-outline"
          label={t('enter')}
          onPress={() => router.push(`/meters/${next.meter.id}`)}
        />
      )}
      {others.map((other) => (
        <OtherApartment key={other.id} apartment={other} />
      ))}
    </Card>
  );
}
