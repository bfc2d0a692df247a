import type { ReactElement } from 'react';

import { Notice } from '../../Components/Notice';
import { useAppSelector } from '../../Stores/hooks';
import { selectStorageProblems } from '../../Stores/Storage/selectors';
import type { StorageProblem, StoredDataKey } from '../../Stores/Storage/slice';

const DATA_NAMES: Record<StoredDataKey, string> = {
  knownDevices: 'Remembered monitors',
  appSettings: 'App settings',
};

const PROBLEM_TEXTS: Record<StorageProblem['cause'], { predicate: string; message: string }> = {
  slowRead: {
    predicate: 'are still loading',
    message: 'The phone’s storage is slow. You can carry on; nothing is overwritten.',
  },
  readFailed: {
    predicate: 'could not be read',
    message: 'They are left untouched, and changes are not stored until they can be read.',
  },
  corrupt: {
    predicate: 'could not be read',
    message: 'The stored data is damaged. A copy is kept, and Coilwatch has started without it.',
  },
  newerVersion: {
    predicate: 'need a newer Coilwatch',
    message: 'A newer version stored them. They are left untouched; update the app to use them.',
  },
  writeFailed: {
    predicate: 'could not be stored',
    message: 'Your latest changes may be lost when the app closes. Free some space on the phone.',
  },
};

/** Explains a problem with the stored data under `dataKey`, if there is one. */
export function StorageNotice({ dataKey }: { dataKey: StoredDataKey }): ReactElement | null {
  const problem = useAppSelector(selectStorageProblems).find(({ key }) => key === dataKey);
  if (!problem) {
    return null;
  }
  const { predicate, message } = PROBLEM_TEXTS[problem.cause];
  return (
    <Notice
      tone={problem.cause === 'slowRead' ? 'info' : 'warning'}
      icon="database-alert-outline"
      title={`${DATA_NAMES[dataKey]} ${predicate}`}
      message={message}
    />
  );
}
