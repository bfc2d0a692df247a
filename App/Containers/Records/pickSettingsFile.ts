import { parseSettingsFile, type ParsedSettingsFile } from '../../Models/Records/parseSettingsFile';
import { MAX_SETTINGS_FILE_KB } from '../../Models/Records/SettingsFile';
import type { DocumentPicker } from '../../Services/DocumentPicker';

/** `fileName` is absent if the picker failed. */
export type PickedSettingsFile = ParsedSettingsFile & { fileName?: string };

/** Returns null if the user cancels. */
export async function pickSettingsFile(picker: DocumentPicker): Promise<PickedSettingsFile | null> {
  const result = await picker
    .pickTextFile(MAX_SETTINGS_FILE_KB * 1024)
    .catch(() => ({ status: 'failed' as const }));
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'failed':
      return { error: { cause: 'unreadable' } };
    case 'tooLarge':
      return { fileName: result.fileName, error: { cause: 'tooLarge' } };
    case 'picked':
      return { fileName: result.fileName, ...parseSettingsFile(result.text) };
  }
}
