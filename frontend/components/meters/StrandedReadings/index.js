import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import { useOutbox } from '@/hooks/useOutbox';
import { dialText } from '@/services/meters/words';
import { READING_KIND } from '@/services/delivery/reading-kind';

/** Refused readings whose meter was taken out of use, and so has no card to show them on. */
export default function StrandedReadings({ apartmentId, meters }) {
  const { t } = useTranslation('meters');
  const { items, discard } = useOutbox(READING_KIND);
  const isStranded = ({ state, payload }) =>
    state === 'refused' &&
    payload.apartmentId === apartmentId &&
    meters.every(({ id }) => id !== payload.meterId);

  return items
    .filter(isStranded)
    .map(({ id, payload }) => (
      <Notice
        key={id}
        tone="danger"
        title={t('refusedValue', { value: dialText(payload.value, { decimalDigits: 0 }) })}
        text={t('errors.meter_retired')}
        action={{ label: t('understood'), onPress: () => discard(id) }}
      />
    ));
}
