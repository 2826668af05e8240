import { useTranslation } from 'react-i18next';
import OrderPayment from '@/components/money/OrderPayment';
import PhotoThumb from '@/components/photos/PhotoThumb';
import RequestMarks from '@/components/requests/RequestMarks';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { detailsOf, isUnpaid, titleOf, visitOf } from '@/services/requests/words';

export default function RequestSummary({ request }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const { order, photoKeys } = request;
  const details = detailsOf(request);
  return (
    <Card gradient>
      <Stack>
        <Text variant="heading" aria-level={2}>
          {titleOf(request)}
        </Text>
        {!isUnpaid(request) && <RequestMarks request={request} />}
        {details ? <Text selectable>{details}</Text> : null}
        {photoKeys.length > 0 && (
          <Stack row gap="sm">
            {photoKeys.map((key, index) => (
              <PhotoThumb key={key} photoKey={key} label={t('photos:numbered', { number: index + 1 })} />
            ))}
          </Stack>
        )}
        <Stack gap="xs">
          <Text variant="small" tone="secondary">
            {t('visit')}
          </Text>
          <Text variant="label">{visitOf(request, now)}</Text>
        </Stack>
        {order && <OrderPayment order={order} />}
      </Stack>
    </Card>
  );
}
