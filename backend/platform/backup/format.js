// A backup is a .tar.gz of the manifest, then each table in pages of JSON, then the photos.
// An automatic backup holds no photos: its manifest's `sharedPhotos` maps their names to checksums,
// and the files are in the folder `photos` beside it.
// Every later release reads this layout, so it may grow but never change.

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

export const pageEntry = (table, number) => `tables/${table}/${number}.json`;
export const photoEntry = (fileName) => `photos/${fileName}`;

export const tableOfEntry = (name) => /^tables\/(\w+)\/\d+\.json$/.exec(name)?.[1];
export const photoOfEntry = (name) => /^photos\/(\w[\w.-]*)$/.exec(name)?.[1];
