import type { ReactElement, ReactNode } from 'react';

import type { SystemSettingsPage } from '../Models/Bluetooth';
import type { FailureMessage } from '../Models/failureMessages';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface FailureNoticeProps {
  failure: FailureMessage;
  icon?: IconName;
  /** Further actions, shown before the settings button. */
  children?: ReactNode;
  onOpenSettings: (page: SystemSettingsPage) => void;
}

export function FailureNotice({
  failure: { title, message, settingsPage },
  icon,
  children,
  onOpenSettings,
}: FailureNoticeProps): ReactElement {
  return (
    <Notice tone="warning" icon={icon} title={title} message={message}>
      {children}
      {settingsPage && (
        <Button
          label="Open settings"
          variant="secondary"
          onPress={() => onOpenSettings(settingsPage)}
        />
      )}
    </Notice>
  );
}
