import { Text } from 'react-native';

/** The page's style sheet holds the glyph of each icon that the source names; see scripts/setup/web/fonts.js. */
export default function Glyph({ name, size, color, style }) {
  return <Text dataSet={{ icon: name }} style={[{ fontFamily: 'Ionicons', fontSize: size, color }, style]} />;
}
