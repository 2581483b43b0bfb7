// expo-file-system in memory, with its sharp edges: a write can stop half-way, a move changes the
// File's uri and refuses to overwrite unless told, and nothing is created in a missing folder.
export const disk = {
  files: new Map(),
  folders: new Set(),
  /** Runs before each step that changes the disk. Throw from it to interrupt. */
  beforeStep: (_step) => {},
  reset() {
    disk.files = new Map();
    disk.folders = new Set(['file:///documents', 'file:///cache']);
    disk.beforeStep = () => {};
  },
};
disk.reset();

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
};

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Node {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
}

export class Directory extends Node {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    disk.beforeStep('create');
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    for (const child of this.list()) child.delete();
    disk.folders.delete(this.uri);
  }
}

export class File extends Node {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.files.get(this.uri);
  }
  async bytes() {
    return new Uint8Array(this.bytesSync());
  }
  async text() {
    await Promise.resolve();
    return this.bytesSync().toString();
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.writeNow('');
  }
  /** Asynchronous, as from Expo 58. Code that awaits it is right on 57 too. */
  async write(content, options) {
    await Promise.resolve();
    this.writeNow(content, options);
  }
  writeNow(content, { append = false } = {}) {
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    const kept = append && this.exists ? this.bytesSync() : Buffer.alloc(0);
    const bytes = Buffer.concat([kept, Buffer.from(content)]);
    for (const length of [kept.length, (kept.length + bytes.length) >> 1, bytes.length]) {
      disk.beforeStep('write');
      disk.files.set(this.uri, bytes.subarray(0, length));
    }
  }
  delete() {
    this.bytesSync();
    disk.beforeStep('delete');
    disk.files.delete(this.uri);
  }
  clearFor(destination, overwrite) {
    this.bytesSync();
    if (!destination.parentDirectory.exists) throw new Error(`No folder for ${destination.uri}`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
  }
  async copy(destination, { overwrite = false } = {}) {
    this.clearFor(destination, overwrite);
    destination.writeNow(this.bytesSync());
  }
  moveSync(destination, { overwrite = false } = {}) {
    this.clearFor(destination, overwrite);
    disk.beforeStep('move');
    disk.files.set(destination.uri, this.bytesSync());
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }
  async move(destination, options) {
    this.moveSync(destination, options);
  }
  open(mode) {
    const handle = {
      offset: 0,
      size: this.bytesSync().length,
      readBytes: (length) => {
        const bytes = new Uint8Array(
          this.bytesSync().subarray(handle.offset, handle.offset + length),
        );
        handle.offset += bytes.length;
        return bytes;
      },
      writeBytes: (bytes) => {
        const old = this.bytesSync();
        const [head, tail] = [
          old.subarray(0, handle.offset),
          old.subarray(handle.offset + bytes.length),
        ];
        if (mode === FileMode.Append || handle.offset === old.length)
          this.writeNow(bytes, { append: true });
        else this.writeNow(Buffer.concat([head, bytes, tail]));
        handle.offset += bytes.length;
      },
      close() {},
    };
    return handle;
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
