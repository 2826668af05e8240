import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import StarInput from '@/components/requests/StarInput';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useRatingForm } from '@/hooks/requests/useRatingForm';
import { errorText } from '@/services/format';
import { goBack } from '@/services/navigation';
import { useConnection } from '@/stores/connection';

/** Rates `request`, or the association when there is none. */
export default function RatingForm({ request }) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const { rating, change, commentError, isReady, send, busy, failure } = useRatingForm(request, goBack);
  return (
    <>
      <Card gradient>
        <Text variant="subheading" center>
          {t(request ? 'rate.prompt' : 'rate.question')}
        </Text>
        <StarInput value={rating.stars} onChange={(stars) => change({ stars })} />
        <Text tone="secondary" center>
          {t(`rate.meanings.${rating.stars}`)}
        </Text>
      </Card>
      <Field
        multiline
        label={t('rate.comment')}
        limit={LIMITS.comment}
        value={rating.comment}
        error={commentError}
        onChangeText={(comment) => change({ comment })}
      />
      {failure && <Notice tone="danger" text={errorText(failure, 'requests')} />}
      {!online && <Notice tone="warning" text={t('rate.offline')} />}
      <Button label={t('rate.send')} busy={busy} disabled={!isReady || !online} onPress={send} />
      <Text variant="small" tone="secondary" center>
        {t(request ? 'rate.requestLimit' : 'rate.generalLimit')}
      </Text>
    </>
  );
}
