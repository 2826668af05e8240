import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { colors, tones } from '@/styles/theme';
import { Circle, Svg } from './shapes';
import styles from './styles';

export default function ProgressRing({ value, total, label, size = 72, tone = 'brand', children }) {
  const strokeWidth = size / 10;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  const share = total > 0 ? Math.min(value / total, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.box, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={colors.raised} />
        {share > 0 && (
          <Circle
            {...ring}
            stroke={tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={`${share * length} ${length}`}
          />
        )}
      </Svg>
      {children ?? <Text variant="tab">{`${value}/${total}`}</Text>}
    </View>
  );
}
