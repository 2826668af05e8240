import { addDays, weekOf } from '@ras/rules/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SlotDay from '@/components/requests-staff/SlotDay';
import SlotSeriesSheet from '@/components/requests-staff/SlotSeriesSheet';
import SlotSheet from '@/components/requests-staff/SlotSheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useWeekSlots } from '@/hooks/requests/useSlots';
import { useToday } from '@/hooks/useToday';
import { formatDate, toDate } from '@/services/format';
import { categoryOptions } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import styles from '@/styles/staff/slots.styles';

const DAY_WIDTH = 250;

function SeriesResult({ created, skipped, overlapping }) {
  const { t } = useTranslation('requestsStaff');
  const past = skipped - overlapping;
  const reasons = [
    overlapping > 0 && t('series.overlapping', { overlapping }),
    past > 0 && t('series.past', { past }),
  ];
  return (
    <Notice
      tone={overlapping > 0 ? 'warning' : 'brand'}
      title={t('series.added', { created })}
      text={reasons.filter(Boolean).join(' ')}
    />
  );
}

export default function SlotCalendar() {
  const { t } = useTranslation('requestsStaff');
  const today = useToday();
  const online = useConnection((connection) => connection.online);
  const [week, setWeek] = useState(() => weekOf(today));
  const [category, setCategory] = useState('plumbing');
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState(null);
  const [opened, setOpened] = useState(null);
  const query = useWeekSlots(week[0]);
  const width = `${100 / useColumnCount(DAY_WIDTH)}%`;

  const slotsOf = (wanted) => (query.data ?? []).filter((slot) => slot.category === wanted);
  const days = week
    .map((date) => ({ date, slots: slotsOf(category).filter(({ start }) => toDate(start) === date) }))
    .filter(({ date, slots }) => date >= today || slots.length > 0);

  function shift(days) {
    setWeek(weekOf(addDays(week[0], days)));
    setAdded(null);
  }
  function showAdded(counts, categories) {
    setAdded(counts);
    setAdding(false);
    if (!categories.includes(category)) setCategory(categories[0]);
  }

  return (
    <Screen
      wide
      title={t('slots.title')}
      onRefresh={query.refetch}
      footer={
        week[6] >= today && (
          <Button icon="add" label={t('series.title')} disabled={!online} onPress={() => setAdding(true)} />
        )
      }
    >
      <View style={styles.week}>
        <IconButton icon="chevron-back" label={t('slots.previousWeek')} onPress={() => shift(-7)} />
        <Text variant="subheading" center role="status" style={styles.dates}>
          {`${formatDate(week[0], { short: true })} – ${formatDate(week[6], { short: true })}`}
        </Text>
        <IconButton icon="chevron-forward" label={t('slots.nextWeek')} onPress={() => shift(7)} />
      </View>
      <Chips
        label={t('series.categories')}
        options={categoryOptions().map((option) => ({
          ...option,
          count: query.data && slotsOf(option.value).length,
        }))}
        value={category}
        onChange={setCategory}
      />
      {added && <SeriesResult {...added} />}
      <QueryState query={query}>
        {() =>
          slotsOf(category).length === 0 ? (
            <EmptyState icon="calendar" title={t('slots.emptyTitle')} text={t('slots.emptyText')} />
          ) : (
            <View style={styles.days}>
              {days.map((day) => (
                <View key={day.date} style={[styles.cell, { width }]}>
                  <SlotDay {...day} onOpen={setOpened} />
                </View>
              ))}
            </View>
          )
        }
      </QueryState>
      <SlotSeriesSheet week={week} visible={adding} onClose={() => setAdding(false)} onAdded={showAdded} />
      {opened && <SlotSheet slot={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
