// An in-memory expo-file-system that fails where the native module does.

/** Text by file URI. */
export const files = new Map();
const directories = new Set();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

class Entry {
  constructor(base, path) {
    this.uri = path === undefined ? base : `${base.uri}/${encodeURI(path)}`;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...files.keys(), ...directories]) {
      if (uri === this.uri || uri.startsWith(`${this.uri}/`)) {
        files.delete(uri);
        directories.delete(uri);
      }
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return [Paths.document.uri, Paths.cache.uri, ...directories].includes(this.uri);
  }

  get size() {
    if (!this.exists) return null;
    const uris = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.reduce((total, uri) => total + new File(uri).size, 0);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
    directories.add(this.uri);
  }
}

export class File extends Entry {
  static openHandleCount = 0;

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(files.get(this.uri) ?? '');
  }

  write(text) {
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
    files.set(this.uri, text);
  }

  async bytes() {
    return Uint8Array.from(Buffer.from(files.get(this.uri)));
  }

  open() {
    File.openHandleCount += 1;
    return {
      readBytes: (byteCount) =>
        Uint8Array.from(Buffer.from(files.get(this.uri))).slice(0, byteCount),
      close: () => {
        File.openHandleCount -= 1;
      },
    };
  }

  async copy(target, { overwrite } = {}) {
    if (overwrite) files.delete(target.uri);
    if (target.exists) throw new Error(`${target.uri} already exists`);
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    target.write(files.get(this.uri));
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory('file:///Documents'),
  cache: new Directory('file:///Caches'),
  availableDiskSpace: 5_000_000,
};
