import { addMonths } from '@ras/rules/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Chips from '@/components/ui/Chips';
import ListRow from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/services/format';

const MONTHS_OFFERED = 26;

export default function MonthChoice({ value, onAnswer }) {
  const { t } = useTranslation('imports');
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(today, 1 - back));

  function choose(month) {
    setOpen(false);
    onAnswer({ month });
  }

  return (
    <>
      <ListRow
        icon="calendar"
        title={value ? formatMonth(value) : t('chooseMonth')}
        subtitle={value && t('changeMonth')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('problems.ask_month')} onClose={() => setOpen(false)}>
        <Chips
          label={t('roles.month')}
          options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
          value={value}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
