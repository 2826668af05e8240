import { StyleSheet } from 'react-native';
import { tones } from '@/styles/theme';

const outlined = ({ solid }) => ({ borderColor: solid, borderTopColor: solid });

export default StyleSheet.create({ near: outlined(tones.warning), running: outlined(tones.danger) });
