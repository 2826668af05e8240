import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CallButtons from '@/components/building/CallButtons';
import BoardLine from '@/components/meters-staff/BoardLine';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';

export default function BoardApartment({ apartment, period, canEnter, onCorrect }) {
  const { t } = useTranslation('metersStaff');
  const { id, number, entrance, phones, meters } = apartment;
  const title = t('apartment', { number });
  // The sheet covers the board, so it must say whose meter it is.
  const correct = (subject) => onCorrect({ ...subject, name: `${title} · ${subject.name}` });
  const enter = () => router.push({ pathname: '/staff/readings/phoned', params: { number, period } });

  return (
    <Card role="group" aria-label={title}>
      <ListRow
        plain
        title={title}
        meta={entrance && t('entrance', { number: entrance })}
        onPress={() => router.push(`/staff/apartments/${id}`)}
      />
      {meters.map((meter) => (
        <BoardLine key={meter.id} meter={meter} onCorrect={correct} />
      ))}
      {canEnter && meters.some(({ current, retiredAt }) => !current && !retiredAt) && (
        <Stack row spread gap="sm">
          <Button
            compact
            variant="secondary"
            icon="create-outline"
            label={t('phoned.enter')}
            onPress={enter}
          />
          <CallButtons phones={phones} />
        </Stack>
      )}
    </Card>
  );
}
