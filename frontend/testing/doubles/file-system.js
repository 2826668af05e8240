import { folderUri, phone } from '../phone';

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const FOLDER = -1;

export const Paths = {
  get document() {
    return new Directory(folderUri('documents'));
  },
  get cache() {
    return new Directory(folderUri('cache'));
  },
};

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return phone.files.get(this.uri) === FOLDER || parentOf(this.uri) === `file:///${phone.container}`;
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    phone.files.set(this.uri, FOLDER);
  }

  delete() {
    if (!this.exists) throw new Error('The folder does not exist');
    for (const uri of phone.files.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) phone.files.delete(uri);
  }

  list() {
    if (!this.exists) throw new Error('The folder does not exist');
    return [...phone.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri) ?? 0;
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://app.FileSystemFileProvider');
  }

  get modificationTime() {
    return this.exists ? (phone.modified.get(this.uri) ?? 0) : null;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file already exists');
    if (!new Directory(parentOf(this.uri)).exists) throw new Error('The folder does not exist');
    phone.files.set(this.uri, 0);
  }

  async bytes() {
    if (!this.exists) throw new Error('The file does not exist');
    return new Uint8Array(this.size);
  }

  write(content) {
    if (!new Directory(parentOf(this.uri)).exists) throw new Error('The folder does not exist');
    phone.files.set(this.uri, content.length);
    phone.modified.set(this.uri, Date.now());
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('The file does not exist');
  }

  move(target) {
    const { size } = this;
    target.create();
    this.delete();
    phone.files.set(target.uri, size);
    this.uri = target.uri;
  }
}
