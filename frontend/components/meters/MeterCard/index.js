import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { meterPlace } from '@/services/meters/words';
import MeterFace from './MeterFace';
import styles from './styles';

const open = ({ meter }) => router.push(`/meters/${meter.id}`);

/** One device: a meter, or the tariffs that one display shows in turn. */
export default function MeterCard({ standings, home }) {
  const { t } = useTranslation('meters');
  const [first] = standings;
  if (standings.length === 1) {
    return (
      <Card onPress={() => open(first)}>
        <MeterFace standing={first} home={home} place={meterPlace(first.meter)} />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="small" tone="secondary">
        {[t('tariffs', { count: standings.length }), meterPlace(first.meter)].filter(Boolean).join(' · ')}
      </Text>
      {standings.map((standing) => (
        <Tappable key={standing.meter.id} onPress={() => open(standing)} style={styles.tariff}>
          <MeterFace standing={standing} home={home} />
        </Tappable>
      ))}
    </Card>
  );
}
