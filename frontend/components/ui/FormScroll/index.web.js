// A browser keeps the focused field in sight by itself.
export { ScrollView as default } from 'react-native';

const reveal = (part) => part.scrollIntoView({ block: 'nearest' });

export const useReveal = () => reveal;
