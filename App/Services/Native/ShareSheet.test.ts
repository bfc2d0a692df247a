import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

import {
  cacheDirectory,
  fileSystemModule,
  pdfModule,
  shareModule,
  temporaryDirectory,
} from '../../../dev/testing/files/fileNativeModules';
import { ShareSheet } from './ShareSheet';

const CSV_FILE = {
  fileName: 'Süd 変圧器_20270110-0930.csv',
  mimeType: 'text/csv',
  text: '\uFEFFCh 1 (°C)\r\n-5.0\r\n',
} as const;
const REPORT = { fileName: 'Bay 2 report.pdf', html: '<p>Report</p>' };

const createPendingPromise = () => new Promise<never>(() => {});

function getSharedUrl(callIndex = 0) {
  const [options] = shareModule.open.mock.calls[callIndex];
  return Platform.OS === 'ios' ? options.urls[0] : options.url;
}

const getSharedPath = (callIndex = 0) => fileURLToPath(getSharedUrl(callIndex));

describe.each(['android', 'ios'] as const)('ShareSheet on %s', platform => {
  let shareSheet;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', platform);
    shareSheet = new ShareSheet();
  });

  describe('shareTextFile', () => {
    it('shares the text as UTF-8', async () => {
      await shareSheet.shareTextFile(CSV_FILE);
      expect(readFileSync(getSharedPath(), 'utf8')).toBe(CSV_FILE.text);
    });

    it('percent-encodes the file name in the URL', async () => {
      await shareSheet.shareTextFile(CSV_FILE);
      expect(basename(getSharedUrl())).toBe(
        'S%C3%BCd%20%E5%A4%89%E5%9C%A7%E5%99%A8_20270110-0930.csv',
      );
    });

    it('passes the MIME type', async () => {
      await shareSheet.shareTextFile(CSV_FILE);
      expect(shareModule.open).toHaveBeenCalledWith(expect.objectContaining({ type: 'text/csv' }));
    });

    it('resolves when the sheet is dismissed', async () => {
      shareModule.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
      await expect(shareSheet.shareTextFile(CSV_FILE)).resolves.toBeUndefined();
    });

    it('rejects without opening the sheet when the write fails', async () => {
      fileSystemModule.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
      await expect(shareSheet.shareTextFile(CSV_FILE)).rejects.toThrow('ENOSPC');
      expect(shareModule.open).not.toHaveBeenCalled();
    });

    it('rejects when the sheet cannot open', async () => {
      shareModule.open.mockRejectedValueOnce(new Error('not_available'));
      await expect(shareSheet.shareTextFile(CSV_FILE)).rejects.toThrow('not_available');
    });

    it('leaves no timer running', async () => {
      await shareSheet.shareTextFile(CSV_FILE);
      expect(jest.getTimerCount()).toBe(0);
    });
  });

  describe('sharePdf', () => {
    it('shares the printed document', async () => {
      await shareSheet.sharePdf(REPORT);
      expect(readFileSync(getSharedPath(), 'utf8')).toContain('%PDF <p>Report</p>');
    });

    it('uses the requested file name', async () => {
      await shareSheet.sharePdf(REPORT);
      expect(basename(getSharedPath())).toBe('Bay 2 report.pdf');
    });

    it('prints on white A4 pages', async () => {
      await shareSheet.sharePdf(REPORT);
      expect(pdfModule.convert).toHaveBeenCalledWith(
        expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
      );
    });

    it('applies a 40 pt margin once', async () => {
      await shareSheet.sharePdf(REPORT);
      const [{ html, padding }] = pdfModule.convert.mock.calls[0];
      const cssMarginPt = Number(html.match(/@page { margin: (\d+)pt/)[1]);
      // The Android module does not read `padding`.
      expect(cssMarginPt + (platform === 'ios' ? padding : 0)).toBe(40);
    });

    it('leaves no temporary file', async () => {
      await shareSheet.sharePdf(REPORT);
      expect(readdirSync(temporaryDirectory)).toEqual([]);
    });

    it('rejects when printing fails', async () => {
      pdfModule.convert.mockRejectedValueOnce(new Error('Layout failed'));
      await expect(shareSheet.sharePdf(REPORT)).rejects.toThrow('Layout failed');
    });

    it('rejects when printing never settles', async () => {
      pdfModule.convert.mockImplementationOnce(createPendingPromise);
      const outcome = shareSheet.sharePdf(REPORT).catch(error => error.message);
      await jest.advanceTimersByTimeAsync(30_000);
      expect(await outcome).toMatch('timed out after 30000 ms');
    });
  });

  describe('repeated calls', () => {
    it('shares once on a double tap', async () => {
      await Promise.all([shareSheet.shareTextFile(CSV_FILE), shareSheet.shareTextFile(CSV_FILE)]);
      expect(shareModule.open).toHaveBeenCalledTimes(1);
    });

    it('rejects another file while a sheet is open', async () => {
      shareModule.open.mockImplementationOnce(createPendingPromise);
      shareSheet.shareTextFile(CSV_FILE);
      await jest.advanceTimersByTimeAsync(1_000);
      await expect(shareSheet.sharePdf(REPORT)).rejects.toThrow('while sharing');
      await jest.advanceTimersByTimeAsync(10_000);
      expect(shareModule.open).toHaveBeenCalledTimes(1);
    });

    it('shares again after a sheet that never reports a result', async () => {
      shareModule.open.mockImplementationOnce(createPendingPromise);
      shareSheet.shareTextFile(CSV_FILE);
      await jest.advanceTimersByTimeAsync(10_000);
      await shareSheet.shareTextFile(CSV_FILE);
      expect(shareModule.open).toHaveBeenCalledTimes(2);
    });

    it('shares again after a failed write', async () => {
      fileSystemModule.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
      await shareSheet.shareTextFile(CSV_FILE).catch(() => {});
      await shareSheet.shareTextFile(CSV_FILE);
      expect(shareModule.open).toHaveBeenCalledTimes(1);
    });

    it('does not overwrite the previous export of the same name', async () => {
      await shareSheet.shareTextFile(CSV_FILE);
      await shareSheet.shareTextFile({ ...CSV_FILE, text: 'newer' });
      expect(readFileSync(getSharedPath(0), 'utf8')).toBe(CSV_FILE.text);
    });

    it('keeps only the three newest exports, across app restarts', async () => {
      for (let exportIndex = 0; exportIndex < 12; exportIndex++) {
        await new ShareSheet().shareTextFile(CSV_FILE);
      }
      expect(readdirSync(join(cacheDirectory, 'exports'))).toHaveLength(3);
      expect([9, 10, 11].map(getSharedPath).every(existsSync)).toBe(true);
    });
  });
});
