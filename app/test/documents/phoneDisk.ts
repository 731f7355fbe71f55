/** The phone's files by address, and enough of expo-file-system to reach them. */
export const disk = new Map<string, Uint8Array | string>();
export const upload = jest.fn();

export const Paths = { cache: 'file:///cache' };
export const UploadType = { MULTIPART: 1 };

export class Directory {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  private get files() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.files.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.files) disk.delete(uri);
  }
}

export class File extends Directory {
  get contentUri() {
    return this.uri.replace('file://', 'content://kursiva');
  }

  create = () => disk.set(this.uri, '');
  write = (bytes: Uint8Array) => disk.set(this.uri, bytes);
  upload = (url: string, options: object) =>
    upload({ content: disk.get(this.uri), url, ...options });
}
