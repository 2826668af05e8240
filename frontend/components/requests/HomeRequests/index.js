import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RatingPrompt from '@/components/requests/RatingPrompt';
import RequestRow from '@/components/requests/RequestRow';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import { useCurrentRequests } from '@/hooks/requests/useRequests';

const SHOWN = 3;

export default function HomeRequests({ apartment }) {
  const { t } = useTranslation('requests');
  const { open, toRate } = useCurrentRequests(apartment.id);
  return (
    <>
      {toRate && <RatingPrompt request={toRate} quoted />}
      {open.length > 0 && (
        <Stack gap="ms">
          <SectionHeading
            title={t('openRequests', { total: open.length })}
            action={{
              label: t('all'),
              'aria-label': t('allRequests'),
              onPress: () => router.push('/requests'),
            }}
          />
          {open.slice(0, SHOWN).map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </Stack>
      )}
    </>
  );
}
