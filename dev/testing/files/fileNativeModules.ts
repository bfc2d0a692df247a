// Stand-ins for the native halves of the file libraries, backed by a temporary directory.
// The libraries look up their native modules on import, so import this module before them.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';

// The space checks that adapters convert between paths and URLs.
const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'coilwatch test-'));

export const cacheDirectory = join(rootDirectory, 'cache');
export const temporaryDirectory = join(rootDirectory, 'tmp');
export const userDirectory = join(rootDirectory, 'user');

function statFile(path) {
  return { path, size: fs.statSync(path).size };
}

export const fileSystemModule = {
  RNFSCachesDirectoryPath: cacheDirectory,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  mkdir: jest.fn(async path => fs.mkdirSync(path, { recursive: true })),
  readDir: jest.fn(async path =>
    fs.readdirSync(path).map(name => ({ name, ...statFile(join(path, name)) })),
  ),
  stat: jest.fn(async path => statFile(path)),
  readFile: jest.fn(async path => fs.readFileSync(path, 'base64')),
  writeFile: jest.fn(async (path, base64) => fs.writeFileSync(path, base64, 'base64')),
  moveFile: jest.fn(async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath)),
  unlink: jest.fn(async path => fs.rmSync(path, { recursive: true })),
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(async _options => ({ success: true, message: 'OK' })),
};

export const pdfModule = {
  convert: jest.fn(async ({ html }) => {
    const filePath = join(temporaryDirectory, `${randomUUID()}.pdf`);
    fs.writeFileSync(filePath, `%PDF ${html}`);
    return { filePath };
  }),
};

export const pickerModule = {
  pick: jest.fn(),
  // iOS moves the temporary copy that `pick` made. Android copies the user's original.
  keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }): Promise<object[]> => {
    const copyPath = join(fs.mkdtempSync(join(cacheDirectory, 'copy-')), fileName);
    if (Platform.OS === 'ios') {
      fs.renameSync(fileURLToPath(uri), copyPath);
    } else if (fs.statSync(fileURLToPath(uri)).size > 0) {
      fs.copyFileSync(fileURLToPath(uri), copyPath);
    } else {
      return [{ status: 'error', sourceUri: uri, copyError: 'No data was copied' }];
    }
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(copyPath).href }];
  }),
};

Object.assign(NativeModules, {
  RNFSManager: fileSystemModule,
  RNShare: shareModule,
  HtmlToPdf: pdfModule,
  RNDocumentPicker: pickerModule,
});

beforeEach(() => {
  jest.clearAllMocks();
  for (const directory of [cacheDirectory, temporaryDirectory, userDirectory]) {
    fs.mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
