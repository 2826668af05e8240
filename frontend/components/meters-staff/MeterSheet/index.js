import { METER_LIMITS, kindName, tariffName, unitName } from '@ras/rules/meter';
import { METER_KINDS, METER_TYPES, unitOf, usualDial } from '@ras/rules/meter-kinds';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import DeviceFields, { deviceValues } from '@/components/meters-staff/DeviceFields';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import FormActions from '@/components/ui/FormActions';
import FormDate from '@/components/ui/FormDate';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import { limitedText, requiredText } from '@/hooks/field-rules';
import { dialValue, useMeterForm } from '@/hooks/meters-staff/useMeterForm';
import { useAction } from '@/hooks/useAction';
import { only } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/services/format';
import { addMeter, editMeter, retireMeter } from '@/services/meters/staff';
import { lookOf, meterPlace } from '@/services/meters/words';

const unitsOf = (type) => Object.keys(METER_KINDS[type]?.units ?? {});
// A draft of the first release has a type and no unit.
const unitIn = ({ type, unit }) => (unitsOf(type).includes(unit) ? unit : (unitOf({ type }) ?? unit));

const detailsOf = ({ type, unit, serial, location, ...rest }) => ({
  type,
  unit,
  serial,
  location,
  ...deviceValues(rest),
});
const blank = (type, today) => ({
  ...detailsOf({ type, unit: unitOf({ type }), serial: '', location: '', ...usualDial(type) }),
  lastValue: '',
  lastAt: today,
});
const fieldsOf = (values) => ({
  ...values,
  unit: unitIn(values),
  verifyBy: values.verifyBy || null,
  lastAt: values.lastAt || undefined,
});

/** Adds a meter to the apartment, or edits the details of `meter`. */
export default function MeterSheet({ apartmentId, meter, onClose }) {
  const { t, i18n } = useTranslation('metersStaff');
  const today = useToday();
  const kindLabel = (type) =>
    [kindName(type, i18n.language), tariffName(type, i18n.language)].filter(Boolean).join(' · ');
  const form = useMeterForm({
    meter,
    draftKey: `meter:${meter?.id ?? apartmentId}`,
    saved: meter ? detailsOf(meter) : blank(METER_TYPES[0], today),
    version: meter?.version,
    describe: (values) => [
      kindLabel(values.type),
      meterPlace(values),
      values.lastValue,
      values.verifyBy && t('meter.verifyBy', { date: formatDate(values.verifyBy, { year: true }) }),
    ],
    fields: {
      // A register may have given none.
      serial: (meter?.serial === '' ? limitedText : requiredText)(t, METER_LIMITS.serial),
      location: limitedText(t, METER_LIMITS.location),
      ...(!meter && {
        lastValue: dialValue(t),
        lastAt: string().test('past', t('errors.date_ahead'), (date) => !(date > today)),
      }),
    },
    fieldOfError: { meter_exists: 'serial', date_ahead: 'lastAt' },
    submit: (values, { clientId, version, edited }) =>
      meter
        ? editMeter(meter, { clientId, version, ...only(edited, fieldsOf(values)) })
        : addMeter(apartmentId, { clientId, ...fieldsOf(values) }),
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

  const { type } = form.values;
  const unit = unitIn(form.values);
  const choose = (kind) => form.change({ ...kind, ...(!meter && usualDial(kind.type, kind.unit)) });

  return (
    <Sheet visible title={t(meter ? 'meter.edit' : 'meter.new')} onClose={onClose}>
      <Chips
        showLabel
        label={t('form.type')}
        options={METER_TYPES.map((value) => ({
          value,
          label: kindLabel(value),
          icon: lookOf({ type: value }).icon,
        }))}
        value={type}
        onChange={(chosen) => choose({ type: chosen, unit: unitOf({ type: chosen }) })}
      />
      {METER_KINDS[type]?.tariff && (
        <Text variant="small" tone="secondary">
          {t('form.tariffs')}
        </Text>
      )}
      {unitsOf(type).length > 1 && (
        <Chips
          showLabel
          label={t('form.unit')}
          options={unitsOf(type).map((value) => ({ value, label: unitName({ unit: value }, i18n.language) }))}
          value={unit}
          onChange={(chosen) => choose({ type, unit: chosen })}
        />
      )}
      <FormField form={form} name="serial" label={t('form.serial')} autoCorrect={false} />
      <FormField form={form} name="location" label={t('form.location')} hint={t('form.locationHint')} />
      {!meter && (
        <>
          <ValueField form={form} name="lastValue" meter={{ type, unit }} label={t('form.startValue')} />
          <FormDate form={form} name="lastAt" label={t('form.startDate')} max={today} />
        </>
      )}
      <DeviceFields form={form} />
      <FormActions form={form} />
      {meter && (
        <Button
          variant="danger"
          label={t('retire.action')}
          busy={retire.busy}
          onPress={() => retire.start()}
        />
      )}
    </Sheet>
  );
}
