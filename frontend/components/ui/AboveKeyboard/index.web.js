// In a browser the page itself ends where the keyboard begins.
export { View as default } from 'react-native';
