import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import DialInput from '@/components/meters/DialInput';
import { AFTER_KEY_MS } from '@/components/meters/DialInput/DialBox';
import Notice from '@/components/ui/Notice';
import { useTypedReading } from '@/hooks/meters/useTypedReading';
import { useDebounced } from '@/hooks/useDebounced';
import { canBeDisputed } from '@/services/delivery/reading-kind';
import { refusalText } from '@/services/meters/words';
import UseSoFar from './UseSoFar';

function Refusal({ form, meter, text }) {
  const { t } = useTranslation('meters');
  const dispute = { label: t('dispute.action'), onPress: () => form.dispute(parseReading(text)) };
  return (
    <Notice
      tone="danger"
      text={refusalText({ code: form.refusal }, meter)}
      action={canBeDisputed(form.refusal) ? dispute : undefined}
    />
  );
}

/** The dial and the lines under it. A key draws the dial at once, and those lines just after. */
export default function TypedDial({ standing, form }) {
  const { meter, isOpen } = standing;
  const { text, setText } = useTypedReading(standing);
  const settledText = useDebounced(text, AFTER_KEY_MS);
  const change = (typed) => {
    setText(typed);
    form.clearRefusal();
  };

  return (
    <>
      <DialInput
        meter={meter}
        value={isOpen ? text : ''}
        onChange={change}
        onSubmit={form.submit}
        invalid={Boolean(form.refusal)}
        disabled={!isOpen}
      />
      {isOpen && form.refusal && <Refusal form={form} meter={meter} text={text} />}
      {isOpen && !form.refusal && <UseSoFar standing={standing} text={settledText} />}
    </>
  );
}
