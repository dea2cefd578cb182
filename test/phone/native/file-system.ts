import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from '../device';

class Entry {
  uri: string;

  constructor(uri) {
    this.uri = uri;
  }
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Android passes every URI through java.net.URI. */
  validatePath() {
    if (/[\s"<>[\\\]^`{|}]/.test(this.uri)) throw new Error(`Illegal character in ${this.uri}`);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`${this.uri} already exists`);
  }
}

class FileSystemFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  open() {
    const content = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(content.subarray(this.offset, (this.offset += length)));
      },
      writeBytes: bytes => fs.appendFileSync(this.path, bytes),
      close() {},
    };
  }
  copySync(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  moveSync(destination) {
    this.copySync(destination);
    this.delete();
    this.uri = destination.uri;
  }
  async copy(destination) {
    this.copySync(destination);
  }
  async move(destination) {
    this.moveSync(destination);
  }
}

/** Writes the body as iOS does: the fields, then the file under its name on disk, unescaped. */
class FileSystemUploadTask {
  cancellation = new AbortController();
  onProgress;

  addListener(_event, listener) {
    this.onProgress = listener;
    return { remove: () => (this.onProgress = undefined) };
  }
  cancel() {
    this.cancellation.abort();
  }
  async start(url, file, { httpMethod, headers, fieldName, mimeType, parameters = {} }) {
    const part = name => `--phone-boundary\r\nContent-Disposition: form-data; name="${name}"`;
    const body = Buffer.concat(
      [
        ...Object.entries(parameters).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`),
        `${part(fieldName)}; filename="${path.basename(file.path)}"\r\nContent-Type: ${mimeType}\r\n\r\n`,
        await file.bytes(),
        '\r\n--phone-boundary--\r\n',
      ].map(piece => Buffer.from(piece)),
    );
    this.onProgress?.({ bytesSent: body.length / 2, totalBytes: body.length });
    const response = await fetch(url, {
      method: httpMethod,
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=phone-boundary' },
      body,
      signal: this.cancellation.signal,
    });
    return { status: response.status, body: await response.text() };
  }
}

export default {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemUploadTask,
  documentDirectory: `${pathToFileURL(device.disk).href}/document/`,
  cacheDirectory: `${pathToFileURL(device.disk).href}/cache/`,
};
