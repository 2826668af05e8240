import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Chips from '@/components/ui/Chips';
import QueryState from '@/components/ui/QueryState';
import Text from '@/components/ui/Text';
import { formatMonth } from '@/services/format';
import { metersInPeriodQuery } from '@/services/meters/staff';
import CorrectionForm from './CorrectionForm';

/** The listed month, the last one before it with a value, and a later one that a replacement has begun. */
function choicesFor({ period, opening, firstPeriod, device, later = [] }, t) {
  const begun = later.map((month) => ({
    value: month.period,
    label:
      month.device.generation > device.generation ? t('correction.newDevice') : formatMonth(month.period),
  }));
  const earlier = opening.period < firstPeriod ? t('form.startValue') : formatMonth(opening.period);
  return [
    ...begun.reverse(),
    ...(period >= firstPeriod ? [{ value: period, label: formatMonth(period) }] : []),
    { value: opening.period, label: earlier },
  ];
}

/** Corrects one of a meter's values, by default the newest. With `late`, takes that reading. */
export default function CorrectionSheet({ meter, name, late, onClose }) {
  const { t } = useTranslation('metersStaff');
  const [choices] = useState(() => choicesFor(meter, t));
  const [period, setPeriod] = useState(late ? meter.period : choices[0].value);
  const query = useQuery(metersInPeriodQuery(meter.apartmentId, period));

  return (
    <Sheet visible title={t(late ? 'correction.takeTitle' : 'correction.title')} onClose={onClose}>
      {!late && choices.length > 1 && (
        <Chips
          showLabel
          label={t('correction.which')}
          options={choices}
          value={period}
          onChange={setPeriod}
        />
      )}
      <QueryState query={query}>
        {({ items }) => {
          const live = items.find(({ id }) => id === meter.id);
          if (!live) return <Text>{t('meters:errors.meter_retired')}</Text>;
          return (
            <CorrectionForm
              key={period}
              meter={live}
              neighbours={items}
              {...{ name, late }}
              onSaved={onClose}
            />
          );
        }}
      </QueryState>
    </Sheet>
  );
}
