import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMonth } from '@/services/format';
import styles from './styles';

const Bars = lazy(() => import('./Bars'));

const HEIGHT = 132;
const WIDTH_FOR_A_NAME = 38;

/** `months` is `[{ month, value }]`, oldest first; a null value means that there is no figure. */
export default function MonthChart({ label, months, formatValue, tone = 'brand', onSelect }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(null);
  const [asList, setAsList] = useState(false);

  const values = months.map(({ value }) => value);
  const latest = months.filter(({ value }) => value).at(-1) ?? months.at(-1);
  const chosen = months.find(({ month }) => month === tapped) ?? latest;
  if (!chosen) return null;

  const figure = (value) => (value === null ? t('chart.noData') : formatValue(value));
  const letters = width / months.length < WIDTH_FOR_A_NAME ? 1 : 3;
  const choose = (month) => {
    setTapped(month);
    onSelect?.(month);
  };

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
          <Suspense>
            {width > 0 && (
              <Bars {...{ values, tone, width }} chosen={months.indexOf(chosen)} height={HEIGHT} />
            )}
          </Suspense>
        </View>
        <View style={[styles.columns, { marginTop: -HEIGHT }]}>
          {months.map(({ month }) => (
            <Pressable
              key={month}
              tabIndex={-1}
              onPress={() => choose(month)}
              style={[styles.column, { paddingTop: HEIGHT + 4 }]}
            >
              <Text variant="tab" center tone={month === chosen.month ? tone : 'secondary'}>
                {formatMonth(month, { year: false }).slice(0, letters)}
              </Text>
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
