// The part of expo-file-system's documented interface that the app uses, held in memory.

export const storedFiles = new Map();

export const Paths = { cache: 'cache', document: 'document' };

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = this.uri.split('/').at(-1);
  }

  get size() {
    return Buffer.byteLength(storedFiles.get(this.uri).text);
  }

  get lastModified() {
    return storedFiles.get(this.uri).lastModified;
  }

  create({ overwrite }) {
    if (storedFiles.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists.`);
    storedFiles.set(this.uri, { text: '' });
  }

  write(text) {
    storedFiles.get(this.uri).text = text;
  }

  async bytes() {
    return new Uint8Array(Buffer.from(storedFiles.get(this.uri).text));
  }

  rename(name) {
    storedFiles.set(this.uri.replace(this.name, name), storedFiles.get(this.uri));
    this.delete();
  }

  delete() {
    if (!storedFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return [...storedFiles.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return [...storedFiles.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
