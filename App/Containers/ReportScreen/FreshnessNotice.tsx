import type { ReactElement } from 'react';

import { Notice } from '../../Components/Notice';
import { useAppSelector } from '../../Stores/hooks';
import { selectIsStale } from '../../Stores/Live/selectors';
import { selectUnconfirmedSave } from '../../Stores/Saves/selectors';

/** Warns that a report created now would be flagged. */
export function FreshnessNotice(): ReactElement | null {
  const isStale = useAppSelector(selectIsStale);
  const hasUnconfirmedSave = useAppSelector(selectUnconfirmedSave) !== null;
  if (!isStale) {
    return null;
  }
  const flags = hasUnconfirmedSave
    ? 'the readings as stale and the last save as unconfirmed'
    : 'the readings as stale';
  return (
    <Notice
      tone="warning"
      title="The data is not current"
      message={`A report shared now marks ${flags}.`}
    />
  );
}
