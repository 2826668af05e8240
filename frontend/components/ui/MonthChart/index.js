import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Button from '@/components/ui/Button';
import LoadingState from '@/components/ui/LoadingState';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMonth } from '@/services/format';
import styles from './styles';

const Bars = lazy(() => import('./Bars'));

const HEIGHT = 132;
const WIDTH_FOR_A_NAME = 38;

/** `months` is `[{ month, value }]`, oldest first; a null value means that there is no figure. */
export default function MonthChart({ label, months, formatValue, tone = 'brand' }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(null);
  const [asList, setAsList] = useState(false);

  const values = months.map(({ value }) => value);
  const latest = months.filter(({ value }) => value).at(-1) ?? months.at(-1);
  const chosen = months.find(({ month }) => month === tapped) ?? latest;
  if (!chosen) return null;

  const figure = (value) => (value === null ? t('chart.noData') : formatValue(value));
  const hasRoomForAll = width / months.length >= WIDTH_FOR_A_NAME;
  const isNamed = (index) => hasRoomForAll || (index - months.indexOf(chosen)) % 2 === 0;

  return (
    <Stack gap="sm">
      <View>
        <Text variant="small" tone="secondary">
          {formatMonth(chosen.month)}
        </Text>
        <Text variant="subheading">{figure(chosen.value)}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={[styles.bars, { height: HEIGHT + 1 }]}>
          <Suspense fallback={<LoadingState />}>
            {width > 0 && (
              <Bars {...{ values, tone, width }} chosen={months.indexOf(chosen)} height={HEIGHT} />
            )}
          </Suspense>
        </View>
        <View style={[styles.columns, { marginTop: -HEIGHT }]}>
          {months.map(({ month }, index) => (
            <Pressable
              key={month}
              tabIndex={-1}
              onPress={() => setTapped(month)}
              style={[styles.column, { paddingTop: HEIGHT + 4 }]}
            >
              {isNamed(index) && (
                <Text
                  variant="tab"
                  center
                  tone={month === chosen.month ? tone : 'secondary'}
                  style={styles.name}
                >
                  {formatMonth(month, { year: false }).slice(0, 3)}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </View>
      <Button
        variant="ghost"
        compact
        label={t(asList ? 'chart.hideList' : 'chart.showList')}
        aria-expanded={asList}
        onPress={() => setAsList(!asList)}
      />
      {asList &&
        months.map(({ month, value }) => (
          <Stack key={month} accessible row spread gap="xs">
            <Text tone="secondary">{formatMonth(month)}</Text>
            <Text>{figure(value)}</Text>
          </Stack>
        ))}
    </Stack>
  );
}
