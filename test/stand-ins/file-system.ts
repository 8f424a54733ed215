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
    let offset = 0;
    return { readBytes: (length) => bytes.subarray(offset, (offset += length)), close() {} };
  }
}

export const nativeModule = { FileSystemDirectory, FileSystemFile };
