import { isMissed, OPEN_STATUSES } from '@ras/rules/requests';
import { useTranslation } from 'react-i18next';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import { useNow } from '@/hooks/useNow';
import { isUnpaid, statusOf } from '@/services/requests/words';

/** A request's pills. Where a heading gives its status, `unusualOnly` leaves an ordinary one out. */
export default function RequestMarks({ request, unusualOnly, style }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const isOpen = OPEN_STATUSES.includes(request.status);
  const marks = [
    isOpen && request.emergency && { label: t('emergency'), tone: 'danger', icon: 'warning' },
    (!unusualOnly || isUnpaid(request) || isMissed(request, now)) && statusOf(request, now),
    isOpen && request.authorGone && { label: t('authorGone'), tone: 'warning' },
  ].filter(Boolean);
  if (marks.length === 0) return null;
  return (
    <Stack row gap="xs" style={style}>
      {marks.map((mark) => (
        <StatusPill key={mark.label} {...mark} />
      ))}
    </Stack>
  );
}
