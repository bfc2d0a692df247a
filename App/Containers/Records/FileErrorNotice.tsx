import type { ReactElement } from 'react';

import { Notice } from '../../Components/Notice';
import type { SettingsFileError } from '../../Models/Records/parseSettingsFile';
import { MAX_SETTINGS_FILE_KB, SETTINGS_FILE_VERSION } from '../../Models/Records/SettingsFile';
import { ProblemList } from './ProblemList';

const CHOOSE_ADVICE = 'Choose a file made with “Save settings to a file”.';

function describeError(error: SettingsFileError): { title: string; message: string } {
  switch (error.cause) {
    case 'unreadable':
      return {
        title: 'The file could not be read',
        message:
          'It must be on this phone and be UTF-8 text. If you edited it, save it again as UTF-8.',
      };
    case 'tooLarge':
      return {
        title: `The file is larger than ${MAX_SETTINGS_FILE_KB} KB`,
        message: `A settings file is about 2 KB. ${CHOOSE_ADVICE}`,
      };
    case 'empty':
      return { title: 'The file is empty', message: CHOOSE_ADVICE };
    case 'wrongFile':
      return { title: 'This is not a Coilwatch settings file', message: CHOOSE_ADVICE };
    case 'invalidJson':
      return {
        title: 'The file is not valid JSON',
        message:
          'It is incomplete, or an edit broke it. Check its commas, straight quotes, brackets and decimal points, and remove any comments.',
      };
    case 'newerVersion':
      return {
        title: 'The file is from a newer Coilwatch',
        message: `It has format version ${error.version}; this app reads version ${SETTINGS_FILE_VERSION}. Update the app to load it.`,
      };
    case 'invalidSettings':
      return {
        title: 'The file has invalid settings',
        message: 'Correct them in the file, then load it again.',
      };
  }
}

export function FileErrorNotice({ error }: { error: SettingsFileError }): ReactElement {
  return (
    <>
      <Notice tone="warning" {...describeError(error)} />
      {error.cause === 'invalidSettings' && <ProblemList problems={error.problems} />}
    </>
  );
}
