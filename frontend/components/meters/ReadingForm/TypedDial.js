import { useTranslation } from 'react-i18next';
import DialInput from '@/components/meters/DialInput';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useTypedReading } from '@/hooks/meters/useTypedReading';
import { amountText } from '@/services/meters/words';

function UseSoFar({ check: { use, refusal, warnings }, meter }) {
  const { t } = useTranslation('meters');
  if (refusal) return <Text tone="secondary">{t('dial.help')}</Text>;
  return (
    <Text role="status" variant="subheading" tone={warnings.length > 0 ? 'warning' : 'brand'}>
      {t(warnings.length > 0 ? 'useNowUnusual' : 'useNow', { use: amountText(use, meter) })}
    </Text>
  );
}

/** The dial and the line under it: all that a key draws again. */
export default function TypedDial({ standing, standings, form, isOpen }) {
  const { meter } = standing;
  const { text, setText, check } = useTypedReading(standing, standings);
  const change = (typed) => {
    setText(typed);
    form.clearError();
  };

  return (
    <>
      <DialInput
        meter={meter}
        value={isOpen ? text : ''}
        onChange={change}
        onSubmit={form.submit}
        invalid={Boolean(form.error)}
        disabled={!isOpen}
      />
      {isOpen &&
        (form.error ? <Notice tone="danger" text={form.error} /> : <UseSoFar check={check} meter={meter} />)}
    </>
  );
}
