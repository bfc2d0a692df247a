import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import {
  cacheDirectory,
  fileSystemModule,
  pickerModule,
  temporaryDirectory,
  userDirectory,
} from '../../../dev/testing/files/fileNativeModules';
import { documentPicker } from './documentPicker';

const MAX_BYTE_COUNT = 64;
const FILE_NAME = 'Bay #2 100%.json';
const OVERSIZED_TEXT = 'x'.repeat(MAX_BYTE_COUNT + 1);
const UTF16_BYTES = Buffer.from('\uFEFF{}', 'utf16le');

/** Picks a file that holds `content`. iOS hands over a temporary copy, Android the original. */
function pickContent(content, metadata = {}) {
  const path = join(Platform.OS === 'ios' ? temporaryDirectory : userDirectory, FILE_NAME);
  writeFileSync(path, content);
  pickerModule.pick.mockResolvedValueOnce([
    {
      uri: pathToFileURL(path).href,
      name: FILE_NAME,
      type: 'application/octet-stream',
      size: Buffer.byteLength(content),
      ...metadata,
    },
  ]);
  return documentPicker.pickTextFile(MAX_BYTE_COUNT);
}

function rejectPick(code) {
  pickerModule.pick.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  return documentPicker.pickTextFile(MAX_BYTE_COUNT);
}

describe.each(['android', 'ios'] as const)('documentPicker on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each([
    ['non-ASCII text', '{"name":"Süd 変圧器"}'],
    ['a byte order mark and CRLF', '\uFEFF{\r\n}'],
    ['an empty file', ''],
    ['a file of exactly maxByteCount', 'x'.repeat(MAX_BYTE_COUNT)],
  ])('reads %s', async (_description, text) => {
    expect(await pickContent(text)).toEqual({ status: 'picked', fileName: FILE_NAME, text });
  });

  it('reports a cancelled picker', async () => {
    expect(await rejectPick('OPERATION_CANCELED')).toEqual({ status: 'cancelled' });
  });

  it('rejects when the picker fails', async () => {
    await expect(rejectPick('NULL_PRESENTER')).rejects.toThrow('NULL_PRESENTER');
  });

  it('refuses an oversized file without copying it', async () => {
    expect(await pickContent(OVERSIZED_TEXT)).toEqual({ status: 'tooLarge', fileName: FILE_NAME });
    expect(pickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size without reading it', async () => {
    expect(await pickContent(OVERSIZED_TEXT, { size: null })).toMatchObject({ status: 'tooLarge' });
    expect(fileSystemModule.readFile).not.toHaveBeenCalled();
  });

  it.each([
    ['UTF-16', UTF16_BYTES],
    ['Latin-1', Buffer.from('{"name":"Süd"}', 'latin1')],
  ])('rejects %s text', async (_encoding, bytes) => {
    await expect(pickContent(bytes)).rejects.toThrow(/Invalid/);
  });

  it('rejects when the file cannot be copied', async () => {
    pickerModule.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'Offline' }]);
    await expect(pickContent('{}')).rejects.toThrow('Offline');
  });

  it.each([
    ['a valid file', '{}', {}],
    ['an empty file', '', {}],
    ['an oversized file', OVERSIZED_TEXT, {}],
    ['an oversized file of unreported size', OVERSIZED_TEXT, { size: null }],
    ['a UTF-16 file', UTF16_BYTES, {}],
  ])('leaves no copy of %s', async (_description, content, metadata) => {
    await Promise.allSettled([pickContent(content, metadata)]);
    expect([...readdirSync(cacheDirectory), ...readdirSync(temporaryDirectory)]).toEqual([]);
  });
});

it.each(['{}', '', OVERSIZED_TEXT])("keeps the user's original on Android (%#)", async content => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pickContent(content);
  expect(readdirSync(userDirectory)).toEqual([FILE_NAME]);
});
