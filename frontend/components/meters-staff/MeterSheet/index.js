import { METER_LIMITS, usualDial } from '@ras/rules/meter';
import { METER_TYPES } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import DeviceFields, { deviceValues } from '@/components/meters-staff/DeviceFields';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import DateField from '@/components/ui/DateField';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import { limitedText, requiredText } from '@/hooks/field-rules';
import { dialValue, useMeterForm } from '@/hooks/meters-staff/useMeterForm';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { METER_LOOKS } from '@/services/meters/words';
import { addMeter, editMeter, retireMeter } from '@/services/meters/staff';

const detailsOf = ({ type, serial, location, ...rest }) => ({
  type,
  serial,
  location,
  ...deviceValues(rest),
});
const blank = (type, today) => ({
  type,
  serial: '',
  location: '',
  ...usualDial(type),
  lastValue: '',
  lastAt: today,
});

/** Adds a meter to the apartment, or edits the details of `meter`. */
export default function MeterSheet({ apartmentId, meter, onClose }) {
  const { t } = useTranslation('metersStaff');
  const today = useToday();
  const form = useMeterForm({
    draftKey: `meter:${meter?.id ?? apartmentId}`,
    saved: meter ? detailsOf(meter) : blank(METER_TYPES[0], today),
    fields: {
      serial: requiredText(t, METER_LIMITS.serial),
      location: limitedText(t, METER_LIMITS.location),
      ...(!meter && { lastValue: dialValue(t) }),
    },
    fieldOfError: { meter_exists: 'serial' },
    save: ({ lastValue, lastAt, ...values }) =>
      meter
        ? editMeter(meter, detailsOf(values))
        : addMeter(apartmentId, { ...detailsOf(values), lastValue, lastAt: lastAt || undefined }),
    savedText: t(meter ? 'saved' : 'meter.added'),
    onSaved: onClose,
  });
  const retire = useAction({
    question: () => ({
      title: t('retire.title'),
      message: t('retire.text'),
      confirmLabel: t('retire.action'),
      destructive: true,
    }),
    async run() {
      await retireMeter(meter);
      onClose();
      return t('retire.done');
    },
  });

  function chooseType(type) {
    const changes = { type, ...(!meter && usualDial(type)) };
    Object.entries(changes).forEach(([name, value]) => form.setFieldValue(name, value));
  }

  return (
    <Sheet visible title={t(meter ? 'meter.edit' : 'meter.new')} onClose={onClose}>
      <Chips
        showLabel
        label={t('form.type')}
        options={METER_TYPES.map((value) => ({
          value,
          label: t(`meters:types.${value}`),
          icon: METER_LOOKS[value].icon,
        }))}
        value={form.values.type}
        onChange={chooseType}
      />
      {form.values.type === 'electricity_day' && (
        <Text variant="small" tone="secondary">
          {t('form.singleTariff')}
        </Text>
      )}
      <FormField form={form} name="serial" label={t('form.serial')} autoCorrect={false} />
      <FormField form={form} name="location" label={t('form.location')} hint={t('form.locationHint')} />
      {!meter && (
        <>
          <ValueField form={form} name="lastValue" meter={form.values} label={t('form.startValue')} />
          <DateField
            label={t('form.startDate')}
            value={form.values.lastAt}
            max={today}
            onChange={(date) => form.setFieldValue('lastAt', date)}
          />
        </>
      )}
      <DeviceFields form={form} />
      <FormActions form={form} />
      {meter && (
        <Button variant="danger" label={t('retire.action')} busy={retire.busy} onPress={retire.start} />
      )}
    </Sheet>
  );
}
