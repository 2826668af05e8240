import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useReach } from '@/hooks/building/useReach';
import { useSettings } from '@/hooks/useSettings';

const STEPS = [
  {
    name: 'register',
    isDone: ({ withPhone }) => withPhone > 0,
    ways: { fromFile: '/staff/import-register', byHand: '/staff/apartments' },
  },
  {
    name: 'contacts',
    isDone: (_reach, { emergencyPhone }) => Boolean(emergencyPhone),
    ways: { contacts: '/staff/settings', skipToPoster: '/staff/invite' },
  },
  { name: 'invite', isDone: () => false, ways: { poster: '/staff/invite' } },
];

/** Leads a new manager to the poster, one step at a time, and goes once half of the building has signed in. */
export default function SetUpHint() {
  const { t } = useTranslation('building');
  const reach = useReach().data;
  const settings = useSettings();
  if (!reach || !settings || reach.withApp >= Math.max(1, reach.apartments / 2)) return null;
  const index = STEPS.findIndex(({ isDone }) => !isDone(reach, settings));
  const { name, ways } = STEPS[index];
  return (
    <Card gradient>
      <Text variant="heading">{t('setUp.title')}</Text>
      <Text variant="label">
        {t('setUp.step', { step: index + 1, steps: STEPS.length, name: t(`setUp.${name}.title`) })}
      </Text>
      <Text tone="neutral">{t(`setUp.${name}.text`, reach)}</Text>
      {Object.entries(ways).map(([way, path], order) => (
        <Button
          key={way}
          variant={order === 0 ? 'primary' : 'secondary'}
          label={t(`setUp.ways.${way}`)}
          onPress={() => router.push(path)}
        />
      ))}
    </Card>
  );
}
