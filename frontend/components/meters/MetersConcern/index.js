import { useTranslation } from 'react-i18next';
import { STATE_LOOKS } from '@/components/meters/StandingPill';
import Text from '@/components/ui/Text';
import { useMeters } from '@/hooks/meters/useMeters';
import { concernOf } from '@/services/meters/standing';

const LOOKS = { due: STATE_LOOKS.due, waiting: STATE_LOOKS.queued, refused: STATE_LOOKS.refused };

/** `{ text, tone, icon }` if an apartment's readings are due, unsent or refused. */
export function useMetersConcern(apartmentId) {
  const { t } = useTranslation('meters');
  const home = useMeters(apartmentId).data;
  const concern = home && concernOf(home);
  return concern && { ...LOOKS[concern], text: t(`concerns.${concern}`) };
}

/** The same as one line, for a list of apartments. */
export default function MetersConcern({ apartmentId }) {
  const concern = useMetersConcern(apartmentId);
  if (!concern) return null;
  return (
    <Text variant="smallLabel" tone={concern.tone}>
      {concern.text}
    </Text>
  );
}
