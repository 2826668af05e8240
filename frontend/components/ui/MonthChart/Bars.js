import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { colors, tones } from '@/styles/theme';

const BAR_SHARE = 0.62;

export default function Bars({ values, chosen, tone, width, height }) {
  const slot = width / values.length;
  const spacing = slot * (1 - BAR_SHARE);
  const data = values.map((value, index) => ({
    value: Math.max(value ?? 0, 0),
    frontColor: index === chosen ? tones[tone].text : colors.outline,
  }));
  return (
    <View style={{ paddingLeft: spacing / 2 }}>
      <BarChart
        data={data}
        maxValue={Math.max(...data.map((bar) => bar.value)) || 1}
        width={width}
        height={height}
        barWidth={slot - spacing}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={5}
        barBorderTopRightRadius={5}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}
