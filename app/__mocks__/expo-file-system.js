// The phone's two folders, on this machine's disk, so that real bytes reach the server.
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const home = join(
  tmpdir(),
  `frontline-phone-${require('node:crypto').randomUUID()}`,
);

class Entry {
  constructor(...parts) {
    this.path = join(
      ...parts.map((part) => part.path ?? part.replace('file://', '')),
    );
    this.uri = `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  open() {
    const descriptor = fs.openSync(this.path);
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const read = fs.readSync(descriptor, bytes, 0, length, this.offset);
        return bytes.slice(0, read);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  copy(destination) {
    return fs.promises.copyFile(this.path, destination.path);
  }
}

const Paths = {
  cache: new Directory(home, 'cache'),
  document: new Directory(home, 'documents'),
};

module.exports = { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
