import type { ReactElement } from 'react';

import { ChangeList } from '../../Components/Form/ChangeList';
import { Notice } from '../../Components/Notice';
import { SECTION_TITLES } from '../../Models/DeviceConfig';
import { selectChangedThresholds } from '../../Stores/ChangeLog/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectHasUnsharedReport } from '../../Stores/Report/selectors';
import { selectUnconfirmedSave } from '../../Stores/Saves/selectors';

const UNCONFIRMED_MESSAGE =
  'The last save was not confirmed. Reconnect to see which values the monitor has.';

/** The content of a sheet that asks before the session ends. Empty if nothing is at risk. */
export function EndSessionWarning(): ReactElement {
  const thresholds = useAppSelector(selectChangedThresholds);
  const hasUnsharedReport = useAppSelector(selectHasUnsharedReport);
  const unconfirmedSection = useAppSelector(selectUnconfirmedSave)?.section;
  const isUnconfirmed = thresholds.some(({ unconfirmedText }) => unconfirmedText !== null);
  const changes = thresholds.map(({ label, oldText, newText, unconfirmedText }) => ({
    label,
    oldText,
    newText: unconfirmedText === null ? newText : `${newText} or ${unconfirmedText}`,
  }));
  return (
    <>
      {changes.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={isUnconfirmed ? 'Thresholds may not be as found' : 'Thresholds are not as found'}
            message={
              isUnconfirmed
                ? UNCONFIRMED_MESSAGE
                : 'The monitor keeps these values. If you changed them for a test, restore them in Configuration first.'
            }
          />
          <ChangeList changes={changes} />
        </>
      )}
      {unconfirmedSection && unconfirmedSection !== 'thresholds' && (
        <Notice
          tone="warning"
          title={`${SECTION_TITLES[unconfirmedSection]} may have changed`}
          message={UNCONFIRMED_MESSAGE}
        />
      )}
      {hasUnsharedReport && (
        <Notice
          tone="info"
          title="The report has not been shared"
          message="What you entered in the commissioning report will be lost."
        />
      )}
    </>
  );
}
