import type { Connection } from './connection.ts';
import { openFtp } from './ftp.ts';
import { openSftp } from './sftp.ts';

export const openFiles = (connection: Connection) =>
  (connection.protocol === 'sftp' ? openSftp : openFtp)(connection);
