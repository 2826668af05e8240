import { Directory, Paths } from 'expo-file-system';

/** Where a file is copied for another app to open. */
export const handedOverFolder = () => new Directory(Paths.cache, 'handed-over');

/** Where expo-document-picker leaves its copy of each chosen file. */
export const pickedFolder = () => new Directory(Paths.cache, 'DocumentPicker');
