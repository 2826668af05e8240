import { mayFill } from '@ras/rules/reading-window';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import BoardApartment from '@/components/meters-staff/BoardApartment';
import CorrectionSheet from '@/components/meters-staff/CorrectionSheet';
import ExportSheet from '@/components/meters-staff/ExportSheet';
import PeriodSummary from '@/components/meters-staff/PeriodSummary';
import RemindSheet from '@/components/meters-staff/RemindSheet';
import RoundSheet from '@/components/meters-staff/RoundSheet';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import SearchField from '@/components/ui/SearchField';
import { useReadingsBoard } from '@/hooks/meters-staff/useReadingsBoard';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useMe } from '@/hooks/useMe';
import styles from '@/styles/staff/readings.styles';

const FILTERS = ['missing', 'suspicious', 'disputed', 'late', 'changed', 'all'];
const RARE_FILTERS = ['disputed', 'changed'];
const SHEETS = { export: ExportSheet, remind: RemindSheet, round: RoundSheet };
const PANE_WIDTH = 440;

function emptyState({ show, q }, counts, t) {
  if (!counts?.all) return { icon: 'speedometer-outline', title: t('empty.all'), text: t('empty.addMeters') };
  if (q.trim()) return { icon: 'search', title: t('empty.search'), text: t('empty.searchText') };
  return { icon: 'checkmark-done', tone: 'brand', title: t(`empty.${show}`) };
}

export default function ReadingsBoardScreen() {
  const { t } = useTranslation('metersStaff');
  const { query, summary, hasFigures, apartments, filter, setFilter } = useReadingsBoard();
  const role = useMe().data?.user.role;
  const list = useRef(null);
  const atDesk = useColumnCount(PANE_WIDTH) > 1;
  const [correcting, setCorrecting] = useState(null);
  const [sheet, setSheet] = useState(null);
  const OpenSheet = summary && SHEETS[sheet];
  const canEnter = summary && mayFill(role, summary.window.period, summary.latestPeriod);
  const isOffered = (name) =>
    !RARE_FILTERS.includes(name) || name === filter.show || summary.counts[name] > 0;

  function changeFilter(changes) {
    setFilter(changes);
    // On a phone the filters scroll with the list, so its top is in view already.
    if (atDesk) list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = summary && (
    <>
      <PeriodSummary
        summary={summary}
        period={filter.period}
        onChangePeriod={(period) => changeFilter({ period })}
        hasFigures={hasFigures}
        canEnter={canEnter}
        onOpen={setSheet}
      />
      {hasFigures && summary.counts.all > 0 && (
        <>
          <Chips
            label={t('board.show')}
            options={FILTERS.filter(isOffered).map((value) => ({
              value,
              label: t(`filters.${value}`),
              count: summary.counts[value],
            }))}
            value={filter.show}
            onChange={(show) => changeFilter({ show })}
          />
          <SearchField label={t('board.search')} value={filter.q} onChangeText={(q) => changeFilter({ q })} />
        </>
      )}
    </>
  );

  return (
    <Screen title={t('title')} scroll={false} wide={atDesk}>
      <View style={styles.panes}>
        {atDesk && summary && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {header}
          </ScrollView>
        )}
        <PagedList
          ref={list}
          query={query}
          items={apartments}
          header={!atDesk && header}
          empty={<EmptyState {...emptyState(filter, summary?.counts, t)} />}
          renderItem={({ item }) => (
            <BoardApartment
              apartment={item}
              period={summary?.window.period}
              canEnter={canEnter}
              onCorrect={setCorrecting}
            />
          )}
        />
      </View>
      {correcting && <CorrectionSheet {...correcting} onClose={() => setCorrecting(null)} />}
      {OpenSheet && <OpenSheet summary={summary} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
