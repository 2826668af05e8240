import { View } from 'react-native';
import { space } from '@/styles/theme';
import styles from './styles';

/** Children in a column, or in a row that wraps, with an even gap. */
export default function Stack({ row, spread, gap = 'md', style, ...rest }) {
  return <View style={[{ gap: space[gap] }, row && styles.row, spread && styles.spread, style]} {...rest} />;
}
