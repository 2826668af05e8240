import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  date: { flexGrow: 3, flexBasis: 200 },
  // Wide enough for a browser that adds AM or PM.
  time: { flexGrow: 2, flexBasis: 180 },
});
