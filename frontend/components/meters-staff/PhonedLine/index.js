import { useTranslation } from 'react-i18next';
import { VALUE_INPUT } from '@/components/meters-staff/ValueField';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import { METER_LOOKS, amountText, dialText, meterPlace, refusalText, unitOf } from '@/services/meters/words';

function pillOf({ meter, state }, t) {
  if (state.stage === 'saving') return { tone: 'info', label: t('phoned.saving') };
  const value = state.stage === 'saved' ? state.value : meter.current?.value;
  const key = state.stage === 'saved' ? 'phoned.saved' : 'phoned.already';
  return value && { tone: 'brand', icon: 'checkmark', label: t(key, { value: dialText(value, meter) }) };
}

export default function PhonedLine({ line, name, onType, onSubmit, onKeep, onTake, ...input }) {
  const { t } = useTranslation('metersStaff');
  const { meter, text, use, refusal, warnings, state } = line;
  const isChecked = state.stage === 'checked';
  const failure = isChecked && (state.error ?? (refusal && { code: refusal }));
  const hint = isChecked && !state.error && warnings[0];
  const suggestion = hint?.suggestion && dialText(hint.suggestion, meter);
  const pill = pillOf(line, t);
  const facts = [
    meterPlace(meter),
    t('previous', { value: dialText(meter.previous.value, meter) }),
    !refusal && t('use', { amount: amountText(use, meter) }),
  ];

  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Field
        {...VALUE_INPUT}
        label={name}
        icon={METER_LOOKS[meter.type].icon}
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
      {hint && (
        <Notice tone="warning" text={t(`meters:hints.${hint.code}`)}>
          <Stack row gap="sm">
            {suggestion && (
              <Button
                compact
                label={t('phoned.saveAs', { value: suggestion })}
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
