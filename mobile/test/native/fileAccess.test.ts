import { createFileStore, type NativeFileSystem } from '../../src/native/adapters/fileAccess';

/** Combines the restrictions of the library's Android and iOS implementations. */
function createStore(freeBytes = 1e9) {
  const files = new Map<string, Buffer>();
  const directories = new Set<string>();
  const fileSystem = {
    exists: async (path: string) => files.has(path) || directories.has(path),
    df: async () => ({ internal_free: freeBytes }),
    isDir: async (path: string) => directories.has(path),
    readFile: async (path: string) => files.get(path)!.toString('base64'),
    async mkdir(path: string) {
      if (directories.has(path)) throw new Error('EEXIST');
      directories.add(path);
    },
    async writeFile(path: string, data: string) {
      if (!directories.has(path.replace(/\/[^/]*$/, ''))) throw new Error('ENOENT');
      files.set(path, Buffer.from(data, 'base64'));
    },
    async appendFile(path: string, data: string) {
      if (!files.has(path)) throw new Error('ENOENT');
      files.set(path, Buffer.concat([files.get(path)!, Buffer.from(data, 'base64')]));
    },
    async cp(source: string, target: string) {
      if (files.has(target)) throw new Error('EEXIST');
      files.set(target, files.get(source.replace('file://', ''))!);
    },
    async unlink(path: string) {
      if (!files.delete(path)) throw new Error('ENOENT');
    },
  };
  return createFileStore(fileSystem as unknown as NativeFileSystem, '/store');
}

describe('createFileStore', () => {
  it('creates a file on the first append and extends it on the second', async () => {
    const store = createStore();

    await store.appendBytes('content/package', Uint8Array.of(0, 255));
    await store.appendBytes('content/package', Uint8Array.of(128));

    expect([...(await store.readBytes('content/package'))]).toEqual([0, 255, 128]);
  });

  it('refuses to append on a full disk', async () => {
    const store = createStore(1000);
    await store.writeBytes('content/package', Uint8Array.of(1));

    await expect(store.appendBytes('content/package', Uint8Array.of(2))).rejects.toThrow(
      'freeBytes=1000',
    );
  });

  it('writes two files concurrently into one new directory', async () => {
    const store = createStore();

    await Promise.all([
      store.writeBytes('photos/a', Uint8Array.of(1)),
      store.writeBytes('photos/b', Uint8Array.of(2)),
    ]);

    expect([...(await store.readBytes('photos/b'))]).toEqual([2]);
  });

  it('replaces the target of a copy', async () => {
    const store = createStore();
    await store.writeBytes('source', Uint8Array.of(1));
    await store.writeBytes('target', Uint8Array.of(2));

    await store.copyFromUri('file:///store/source', 'target');

    expect([...(await store.readBytes('target'))]).toEqual([1]);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(createStore().remove('missing')).resolves.toBeUndefined();
  });

  it('percent-encodes a file URI', async () => {
    expect(await createStore().resolveUri('exports/Camiño #1.gpx')).toBe(
      'file:///store/exports/Cami%C3%B1o%20%231.gpx',
    );
  });
});
