import { StyleSheet } from 'react-native';

export default StyleSheet.create({ body: { minHeight: 200 } });
