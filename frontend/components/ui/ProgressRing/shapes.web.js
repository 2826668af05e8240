import { unstable_createElement as createElement } from 'react-native-web';

// The browser's own elements, so that Home loads without react-native-svg.
export const Svg = (props) => createElement('svg', props);
export const Circle = 'circle';
