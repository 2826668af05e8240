import { formatShort } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { decimalMark, errorText } from '@/services/format';
import { amountText, dialText, meterLabel, refusalText } from '@/services/meters/words';

/** Asks about a value that looks like a slip. The resident can always stand by their own. */
export default function HintSheet({ form, meter, meters }) {
  const { t } = useTranslation('meters');
  const { check, hint, other, offer, leads, overwritten } = form.question;
  const typed = formatShort(check.value, decimalMark());
  const words = {
    typed,
    suggested: hint.suggestion && dialText(hint.suggestion, meter),
    other: other && meterLabel(other, meters),
    theirs: overwritten && dialText(overwritten, other),
  };
  const edit = { label: t('question.edit'), onPress: form.closeQuestion };
  const take = offer && {
    label: t(leads ? `question.${offer}.yes` : 'question.meant', words),
    onPress: form.takeOffer,
  };
  const standBy = check.refusal
    ? { label: t('dispute.action'), onPress: () => form.dispute(check.value) }
    : { label: t('question.keep', words), onPress: form.keepTyped };
  const [main, second, third] = leads ? [take, edit, standBy] : [edit, standBy, take];

  return (
    <Sheet
      visible
      title={t(`question.${leads ? offer : 'check'}.title`, words)}
      onClose={form.closeQuestion}
      footer={<Button {...main} />}
    >
      {(leads || !offer) && <Text>{t([`hints.${hint.code}`, 'question.check.title'])}</Text>}
      <Text tone={leads ? 'secondary' : undefined}>
        {check.refusal
          ? refusalText({ code: check.refusal }, meter)
          : t('question.wouldUse', { typed, use: amountText(check.use, meter) })}
      </Text>
      {overwritten && <Notice tone="warning" text={t('question.overwrites', words)} />}
      {form.failure && <Notice tone="danger" text={errorText(form.failure)} />}
      <Stack gap="ms">
        <Button variant="secondary" {...second} />
        {third && <Button variant="ghost" {...third} />}
      </Stack>
    </Sheet>
  );
}
