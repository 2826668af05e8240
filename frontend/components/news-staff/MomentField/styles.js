import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  date: { flexGrow: 3, flexBasis: 180 },
  time: { flexGrow: 2, flexBasis: 140 },
});
