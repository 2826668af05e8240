import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexBasis: 380, flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
