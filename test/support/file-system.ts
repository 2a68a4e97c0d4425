import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(tmpdir(), `denge-device-${process.pid}`);

class Entry {
  path: string;
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }
  delete = () => fs.rmSync(this.path, { recursive: true });
}

/** The part of expo-file-system that the app uses, over a temporary folder and real HTTP. */
export class Directory extends Entry {
  create = () => fs.mkdirSync(this.path, { recursive: true });
  list = () => fs.readdirSync(this.path);
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get contentUri() {
    return `content://${this.path}`;
  }
  write = (content) => fs.writeFileSync(this.path, content);
  move = (destination) => fs.promises.rename(this.path, destination.path);
  copy = (destination) => fs.promises.copyFile(this.path, destination.path);

  async upload(url, { httpMethod, headers, onProgress }) {
    const body = fs.readFileSync(this.path);
    const response = await fetch(url, { method: httpMethod, headers, body });
    onProgress({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text() };
  }
}

export const Paths = {
  document: new Directory(root, 'document'),
  cache: new Directory(root, 'cache'),
};

/** A file as a picker leaves it. Returns its URI. */
export function fileOnDevice(bytes) {
  Paths.cache.create();
  const file = new File(fs.mkdtempSync(path.join(Paths.cache.path, 'picked-')), 'file');
  fs.writeFileSync(file.path, bytes);
  return file.uri;
}

export const wipeDevice = () => fs.rmSync(root, { recursive: true, force: true });
