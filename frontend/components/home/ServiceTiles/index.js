import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Tile from '@/components/ui/Tile';

const TILES = [
  { screen: 'bills', icon: 'receipt', tone: 'brand' },
  { screen: 'expenses', icon: 'bar-chart', tone: 'info' },
  { screen: 'requests', icon: 'construct', tone: 'warning' },
  { screen: 'extras', icon: 'sparkles', tone: 'brand' },
  { screen: 'rate', icon: 'star', tone: 'warning' },
];

export default function ServiceTiles() {
  const { t } = useTranslation('home');
  return (
    <>
      <SectionHeading title={t('services')} />
      <Stack row gap="ms">
        {TILES.map(({ screen, ...look }) => (
          <Tile
            key={screen}
            {...look}
            title={t(`tiles.${screen}.title`)}
            subtitle={t(`tiles.${screen}.text`)}
            onPress={() => router.push(`/${screen}`)}
          />
        ))}
      </Stack>
    </>
  );
}
