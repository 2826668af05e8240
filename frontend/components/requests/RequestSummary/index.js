import { useTranslation } from 'react-i18next';
import PhotoThumb from '@/components/photos/PhotoThumb';
import RequestMarks from '@/components/requests/RequestMarks';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatMoney } from '@/services/format';
import { detailsOf, titleOf, visitOf } from '@/services/requests/words';

function Fact({ label, value }) {
  return (
    <Stack gap="xs">
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Stack>
  );
}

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
        <RequestMarks request={request} />
        {details ? <Text selectable>{details}</Text> : null}
        {photoKeys.length > 0 && (
          <Stack row gap="sm">
            {photoKeys.map((key, index) => (
              <PhotoThumb key={key} photoKey={key} label={t('photos:numbered', { number: index + 1 })} />
            ))}
          </Stack>
        )}
        <Fact label={t('visit')} value={visitOf(request, now)} />
        {order && (
          <Fact
            label={t(['paid', 'done'].includes(order.status) ? 'pricePaid' : 'price')}
            value={formatMoney(order.priceKop)}
          />
        )}
      </Stack>
    </Card>
  );
}
