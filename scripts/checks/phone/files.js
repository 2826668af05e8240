const FOLDER = Symbol('folder');
const pathOf = (uri) => uri.replace(/\/$/, '');
const parentOf = (uri) => pathOf(uri).replace(/\/[^/]*$/, '');

export const CACHE = 'file:///app/cache';
const DOCUMENTS = 'file:///app/documents';
export const emptyFiles = () => new Map([CACHE, DOCUMENTS].map((uri) => [uri, FOLDER]));

/** The native half of expo-file-system over a map from address to bytes. */
export function fileSystem(files) {
  function store(uri, content) {
    if (!files.has(parentOf(uri))) throw new Error(`${uri} is in no folder`);
    files.set(pathOf(uri), content);
  }

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }

    validatePath() {}

    get exists() {
      return files.has(pathOf(this.uri));
    }

    delete() {
      if (!files.delete(pathOf(this.uri))) throw new Error(`${this.uri} does not exist`);
    }
  }

  class FileSystemFile extends Entry {
    get size() {
      return files.get(this.uri)?.length ?? 0;
    }

    move({ uri }) {
      if (files.has(uri)) throw new Error(`${uri} exists already`);
      store(uri, files.get(this.uri));
      this.delete();
      this.uri = uri;
    }
  }

  class FileSystemDirectory extends Entry {
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} exists already`);
      store(this.uri, FOLDER);
    }

    listAsRecords() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...files]
        .filter(([uri]) => parentOf(uri) === pathOf(this.uri))
        .map(([uri, content]) => ({ uri, isDirectory: content === FOLDER }));
    }
  }

  return {
    cacheDirectory: `${CACHE}/`,
    documentDirectory: `${DOCUMENTS}/`,
    FileSystemFile,
    FileSystemDirectory,
  };
}
