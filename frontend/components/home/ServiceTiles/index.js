import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Stack from '@/components/ui/Stack';
import Tile from '@/components/ui/Tile';

const LOOKS = {
  bills: { icon: 'receipt', tone: 'brand' },
  expenses: { icon: 'bar-chart', tone: 'info' },
  requests: { icon: 'construct', tone: 'warning' },
  extras: { icon: 'sparkles', tone: 'brand' },
  rate: { icon: 'star', tone: 'warning' },
};

export default function ServiceTiles({ screens }) {
  const { t } = useTranslation('home');
  return (
    <Stack row gap="ms">
      {screens.map((screen) => (
        <Tile
          key={screen}
          {...LOOKS[screen]}
          title={t(`tiles.${screen}.title`)}
          subtitle={t(`tiles.${screen}.text`)}
          onPress={() => router.push(`/${screen}`)}
        />
      ))}
    </Stack>
  );
}
