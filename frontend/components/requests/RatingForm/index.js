import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import StarInput from '@/components/requests/StarInput';
import Card from '@/components/ui/Card';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useRatingForm } from '@/hooks/requests/useRatingForm';
import { goBack } from '@/services/navigation';
import { useConnection } from '@/stores/connection';

/** Rates `request`, or the association when there is none. */
export default function RatingForm({ request }) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const form = useRatingForm(request, goBack);
  const rating = form.values;
  return (
    <>
      <Card gradient>
        <Text variant="subheading" center>
          {t(request ? 'rate.prompt' : 'rate.question')}
        </Text>
        <StarInput value={rating.stars} onChange={(stars) => form.change({ stars })} />
        <Text tone="secondary" center>
          {t(`rate.meanings.${rating.stars}`)}
        </Text>
      </Card>
      <FormField multiline form={form} name="comment" label={t('rate.comment')} limit={LIMITS.comment} />
      {!online && <Notice tone="warning" text={t('rate.offline')} />}
      <FormActions form={form} label={t('rate.send')} disabled={rating.stars === 0 || !online} />
      <Text variant="small" tone="secondary" center>
        {t(request ? 'rate.requestLimit' : 'rate.generalLimit')}
      </Text>
    </>
  );
}
