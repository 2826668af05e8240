import { latestOwnerMonth } from '@ras/rules/owners';
import { useTranslation } from 'react-i18next';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import MonthField from '@/components/money-staff/MonthField';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import QueryState from '@/components/ui/QueryState';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useApartmentMeters } from '@/hooks/meters-staff/useApartmentMeters';
import { readingField, useOwnerChangeForm } from '@/hooks/money-staff/useOwnerChangeForm';
import { useToday } from '@/hooks/useToday';
import { meterLabel, valueText } from '@/services/meters/words';

function Fields({ apartment, meters, onDone }) {
  const { t } = useTranslation('moneyStaff');
  const today = useToday();
  const form = useOwnerChangeForm({ apartment, meters, onDone });
  return (
    <>
      <Text tone="secondary">{t('owner.about')}</Text>
      <FormField form={form} name="phone" label={t('owner.phone')} inputMode="tel" autoComplete="off" />
      <FormField form={form} name="name" label={t('owner.name')} autoComplete="off" />
      <MonthField
        form={form}
        name="fromMonth"
        label={t('owner.fromMonth')}
        hint={t('owner.fromHint')}
        last={latestOwnerMonth(today)}
      />
      <FormField form={form} name="accountNo" label={t('owner.accountNo')} hint={t('owner.accountHint')} />
      {meters.length > 0 && <SectionHeading title={t('owner.readings')} />}
      {meters.map((meter) => (
        <ValueField
          key={meter.id}
          form={form}
          meter={meter}
          name={readingField(meter)}
          label={meterLabel(meter, meters)}
          hint={t('owner.lastValue', { value: valueText(meter.lastValue, meter) })}
        />
      ))}
      <FormActions form={form} label={t('owner.submit')} />
    </>
  );
}

export default function OwnerChangeSheet({ apartment, onClose }) {
  const { t } = useTranslation('moneyStaff');
  return (
    <Sheet visible title={t('owner.title')} onClose={onClose}>
      <QueryState query={useApartmentMeters(apartment.id)}>
        {({ items }) => (
          <Fields
            apartment={apartment}
            meters={items.filter(({ retiredAt }) => !retiredAt)}
            onDone={onClose}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
