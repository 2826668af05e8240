import { formatShort } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { decimalMark } from '@/services/format';
import { amountText, dialText, meterName, refusalText } from '@/services/meters/words';

/** Asks about a value that looks like a slip. The resident can keep theirs whenever the rules allow it. */
export default function HintSheet({ question, meter, meters, onClose }) {
  const { t } = useTranslation('meters');
  const { check, hint, other, takeSuggestion, keepTyped } = question;
  const typed = formatShort(check.value, decimalMark());
  const words = {
    typed,
    suggested: hint.suggestion && dialText(hint.suggestion, meter),
    other: other && [meterName(other, meters), other.location].filter(Boolean).join(', '),
  };
  const offer = other ? (hint.suggestion ? 'swap' : 'move') : hint.suggestion && 'suggest';
  const edit = { label: t('question.edit'), onPress: onClose };
  const main = offer ? { label: t(`question.${offer}.yes`, words), onPress: takeSuggestion } : edit;

  return (
    <Sheet
      visible
      title={t(`question.${offer ?? 'check'}.title`, words)}
      onClose={onClose}
      footer={<Button {...main} />}
    >
      <Text variant="reading">{t(`hints.${hint.code}`)}</Text>
      <Text tone="secondary">
        {check.refusal
          ? refusalText({ code: check.refusal }, meter)
          : t('question.wouldUse', { typed, use: amountText(check.use, meter) })}
      </Text>
      <Stack gap="ms">
        {offer && <Button variant="secondary" {...edit} />}
        {!check.refusal && <Button variant="ghost" label={t('question.keep', words)} onPress={keepTyped} />}
      </Stack>
    </Sheet>
  );
}
