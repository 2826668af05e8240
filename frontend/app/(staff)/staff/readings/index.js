import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import BoardApartment from '@/components/meters-staff/BoardApartment';
import CorrectionSheet from '@/components/meters-staff/CorrectionSheet';
import ExportSheet from '@/components/meters-staff/ExportSheet';
import PeriodSummary from '@/components/meters-staff/PeriodSummary';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import SearchField from '@/components/ui/SearchField';
import { useReadingsBoard } from '@/hooks/meters-staff/useReadingsBoard';
import { useColumnCount } from '@/hooks/useColumnCount';
import styles from '@/styles/staff/readings.styles';

const FILTERS = ['missing', 'suspicious', 'late', 'all'];
const PANE_WIDTH = 440;

function emptyState({ show, q }, counts, t) {
  if (!counts?.all) return { icon: 'speedometer-outline', title: t('empty.all'), text: t('empty.addMeters') };
  if (q.trim()) return { icon: 'search', title: t('empty.search'), text: t('empty.searchText') };
  return { icon: 'checkmark-done', tone: 'brand', title: t(`empty.${show}`) };
}

export default function ReadingsBoardScreen() {
  const { t } = useTranslation('metersStaff');
  const { query, summary, apartments, filter, changeFilter } = useReadingsBoard();
  const atDesk = useColumnCount(PANE_WIDTH) > 1;
  const [correcting, setCorrecting] = useState(null);
  const [exporting, setExporting] = useState(false);

  const header = summary && (
    <>
      <PeriodSummary
        summary={summary}
        period={filter.period}
        onChangePeriod={(period) => changeFilter({ period })}
        onExport={() => setExporting(true)}
      />
      <Chips
        label={t('board.show')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`filters.${value}`),
          count: summary.counts[value],
        }))}
        value={filter.show}
        onChange={(show) => changeFilter({ show })}
      />
      <SearchField label={t('board.search')} value={filter.q} onChangeText={(q) => changeFilter({ q })} />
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
          query={query}
          items={apartments}
          header={!atDesk && header}
          empty={<EmptyState {...emptyState(filter, summary?.counts, t)} />}
          renderItem={({ item }) => (
            <BoardApartment apartment={item} windowOpen={summary?.window.open} onCorrect={setCorrecting} />
          )}
        />
      </View>
      {correcting && <CorrectionSheet {...correcting} onClose={() => setCorrecting(null)} />}
      {exporting && summary && <ExportSheet summary={summary} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
