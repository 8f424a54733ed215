// The part of expo-file-system's native module that reads the database files of `disk`.
import { basename, dirname } from 'node:path';

import { disk, nativeModule as sqlite } from './sqlite';

const FOLDER = `file://${sqlite.defaultDatabaseDirectory}`;

class FileSystemPath {
  constructor(uri: string) {
    this.uri = uri;
  }

  validatePath() {
    if (![this.uri, dirname(this.uri)].includes(FOLDER)) throw new Error('URI is not permitted');
  }
}

class FileSystemDirectory extends FileSystemPath {
  listAsRecords() {
    return disk.names().map((name) => ({ uri: `${FOLDER}/${name}`, isDirectory: false }));
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return disk.read(basename(this.uri)).length;
  }

  open() {
    const bytes = disk.read(basename(this.uri));
    return {
      offset: 0,
      readBytes(length) {
        if (this.isClosed) throw new Error('file handle is closed');
        return bytes.subarray(this.offset, (this.offset += length));
      },
      close() {
        this.isClosed = true;
      },
    };
  }
}

export const nativeModule = { FileSystemDirectory, FileSystemFile };
