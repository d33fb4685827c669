import type { Writable } from 'node:stream';

/** A signed-in FTP, FTPS or SFTP session. It ends with its connection's signal. */
export interface FileServer {
  /** What the server said to the login. */
  welcome: string;
  /** Makes the folder if need be. The names below are then inside it. */
  enter(folder: string): Promise<void>;
  write(name: string, content: Buffer): Promise<unknown>;
  /** Over an existing file, where the server can. */
  rename(from: string, to: string): Promise<unknown>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<unknown>;
  download(path: string, into: Writable): Promise<unknown>;
}

/** A receiver never sees half a file. */
export async function putWhole(server: FileServer, name: string, content: Buffer) {
  const part = `${name}.part`;
  await server.write(part, content);
  await server.rename(part, name).catch(async (error) => {
    // Windows servers and plain SFTP will not rename over a file. It is renamed before it is removed, so that it
    // survives on a server that refuses every rename.
    const previous = `${name}.old.part`;
    await server.remove(previous);
    await server.rename(name, previous).catch(() => Promise.reject(error));
    try {
      await server.rename(part, name);
    } catch (secondError) {
      await server.rename(previous, name);
      throw secondError;
    }
    await server.remove(previous);
  });
}
