import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import QueryState from '@/components/ui/QueryState';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useFreeSlots } from '@/hooks/requests/useSlots';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTimeRange, toDate } from '@/services/format';
import { NO_SLOT } from '@/services/requests/slots';

const DAYS_AT_A_TIME = 6;

/** `value` is a slot, NO_SLOT, or null before a choice. */
export default function SlotPicker({ category, value, onChange, error }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const { query, dates, slotsOn } = useFreeSlots(category, value);
  const [openDate, setOpenDate] = useState(value?.id ? toDate(value.start) : null);
  const [dayCount, setDayCount] = useState(DAYS_AT_A_TIME);
  const date = dates.includes(openDate) ? openDate : dates[0];
  const shownDates = dates.filter((each, index) => index < dayCount || each === date);
  const choices = [...slotsOn(date), NO_SLOT];

  function openDay(day) {
    setOpenDate(day);
    if (value?.id && day !== date) onChange(null);
  }

  return (
    <Stack gap="ms">
      <QueryState query={query}>
        {() => dates.length === 0 && <Text tone="secondary">{t('form.noFreeSlots')}</Text>}
      </QueryState>
      {dates.length > 0 && (
        <Chips
          showLabel
          label={t('form.day')}
          options={shownDates.map((day) => ({
            value: day,
            label: formatDay(day, { weekday: true, short: true, now }),
          }))}
          value={date}
          onChange={openDay}
        />
      )}
      {shownDates.length < dates.length && (
        <Button
          compact
          variant="ghost"
          label={t('form.laterDays')}
          onPress={() => setDayCount(dayCount + DAYS_AT_A_TIME)}
        />
      )}
      <Chips
        showLabel
        label={t('form.time')}
        options={choices.map(({ id, start, end }) => ({
          value: id,
          label: id ? formatTimeRange(start, end) : t('noSlot'),
        }))}
        value={value?.id}
        onChange={(id) => onChange(choices.find((choice) => choice.id === id))}
        error={error}
      />
    </Stack>
  );
}
