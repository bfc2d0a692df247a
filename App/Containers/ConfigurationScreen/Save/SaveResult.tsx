import { useContext, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FieldRevealContext } from '../../../Components/Form/FieldRevealContext';
import { SAVE_TITLES } from '../../../Models/Config/SaveReport';
import type { ConfigSection } from '../../../Models/DeviceConfig';
import { useAppSelector } from '../../../Stores/hooks';
import { selectSaveReport } from '../../../Stores/Saves/selectors';
import { SaveReportNotice } from './SaveReportNotice';

/** The result of the section's last save. A new result is scrolled into view and announced. */
export function SaveResult({ section }: { section: ConfigSection }): ReactElement | null {
  const report = useAppSelector(state => selectSaveReport(state, section));
  const { revealTarget } = useContext(FieldRevealContext);
  const container = useRef<View>(null);
  const presentedReport = useRef(report);
  if (!report) {
    return null;
  }

  const handleLayout = (): void => {
    const view = container.current;
    if (view && report !== presentedReport.current) {
      presentedReport.current = report;
      revealTarget({ view, anchor: view });
      AccessibilityInfo.announceForAccessibility(SAVE_TITLES[report.result]);
    }
  };

  // The key remounts the view, so that a result of the same height also reports its layout.
  return (
    <View key={report.result} ref={container} onLayout={handleLayout}>
      <SaveReportNotice report={report} />
    </View>
  );
}
