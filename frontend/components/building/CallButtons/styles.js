import { StyleSheet } from 'react-native';

export default StyleSheet.create({ row: { maxWidth: '100%', rowGap: 0 } });
