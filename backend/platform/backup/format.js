// A backup is a .tar.gz of the manifest, then each table in pages of JSON, then the photos.
// Every later release reads this layout, so it may grow but never change.

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

export const pageEntry = (table, number) => `tables/${table}/${number}.json`;
export const photoEntry = (fileName) => `photos/${fileName}`;

export const tableOfEntry = (name) => /^tables\/(\w+)\/\d+\.json$/.exec(name)?.[1];
export const photoOfEntry = (name) => /^photos\/(\w[\w.-]*)$/.exec(name)?.[1];
