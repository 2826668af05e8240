import { StyleSheet } from 'react-native';

export default StyleSheet.create({ code: { alignItems: 'center' } });
