/** As much of two native modules as the adapters use, refusing what their sources refuse. A file holds a size. */
export const disk = new Map();
const folders = new Set(['file:///cache', 'file:///documents']);

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').at(-1);
  }
  static async downloadFileAsync(url, file, { idempotent }) {
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    disk.set(file.uri, url);
  }
  get exists() {
    return disk.has(this.uri);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('File does not exist');
  }
  async copy(to) {
    if (!this.exists) throw new Error('File does not exist');
    if (!folders.has(to.uri.replace(/\/[^/]+$/, ''))) throw new Error('Folder does not exist');
    disk.set(to.uri, disk.get(this.uri));
  }
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
    this.exists = folders.has(this.uri);
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('Folder already exists');
    folders.add(this.uri);
  }
  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
};

function manipulate(source) {
  let size = disk.get(source);
  const context = {
    release() {},
    resize: ({ width }) => ((size = { width, height: (size.height * width) / size.width }), context),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => (
        disk.set('file:///cache/resized.jpg', size),
        { uri: 'file:///cache/resized.jpg' }
      ),
    }),
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
