import { useTranslation } from 'react-i18next';
import { VALUE_INPUT } from '@/components/meters-staff/ValueField';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import { devicePlace, hintText } from '@/services/meters/staff-words';
import { amountText, dialText, lookOf, refusalText, unitOf } from '@/services/meters/words';

function pillOf({ meter, state }, t) {
  if (state.stage === 'saving') return { tone: 'info', label: t('phoned.saving') };
  const isOwn = state.stage === 'saved' && !(meter.current?.createdAt > state.reading.createdAt);
  const value = (isOwn ? state.reading : meter.current)?.value;
  const key = isOwn ? 'phoned.saved' : 'phoned.already';
  return value && { tone: 'brand', icon: 'checkmark', label: t(key, { value: dialText(value, meter) }) };
}

export default function PhonedLine({ line, name, otherName, onType, onSubmit, onKeep, onTake, ...input }) {
  const { t } = useTranslation('metersStaff');
  const { meter, text, use, refusal, warnings, state } = line;
  const isChecked = state.stage === 'checked';
  const failure = isChecked && (state.error ?? (refusal && { code: refusal }));
  const hint = isChecked && !state.error && !state.earlier && warnings[0];
  const suggestion = hint?.suggestion && dialText(hint.suggestion, meter);
  const pill = pillOf(line, t);
  const facts = [
    devicePlace(meter),
    t('previous', { value: dialText(meter.previous.value, meter) }),
    meter.waiting && t('phoned.waiting', { value: dialText(meter.waiting.value, meter) }),
    !refusal && t('use', { amount: amountText(use, meter) }),
  ];

  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Field
        {...VALUE_INPUT}
        label={name}
        icon={lookOf(meter).icon}
        suffix={unitOf(meter)}
        value={text}
        hint={facts.filter(Boolean).join(' · ')}
        error={failure ? refusalText(failure, meter) : undefined}
        readOnly={state.stage === 'saving'}
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        {...input}
      />
      {state.earlier && (
        <Notice
          tone="warning"
          text={t('phoned.earlier', { value: dialText(state.earlier, meter) })}
          action={{ label: t('phoned.saveAs', { value: text }), onPress: onKeep }}
        />
      )}
      {hint && (
        <Notice
          tone="warning"
          text={otherName ? t('phoned.otherMeter', { name: otherName }) : hintText(hint)}
        >
          <Stack row gap="sm">
            {suggestion && (
              <Button
                compact
                label={otherName ? t('phoned.swap') : t('phoned.saveAs', { value: suggestion })}
                onPress={() => onTake(suggestion)}
              />
            )}
            {!refusal && (
              <Button
                compact
                variant="secondary"
                label={t('phoned.keep', { value: text })}
                onPress={onKeep}
              />
            )}
          </Stack>
        </Notice>
      )}
      {pill && <StatusPill {...pill} />}
    </Stack>
  );
}
