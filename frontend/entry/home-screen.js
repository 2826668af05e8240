// Gives Home's file a name by which the build knows it.
export { default } from '../app/(tabs)/index';
