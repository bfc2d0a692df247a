import type { SaveRecord } from '../../Models/Config/SaveRecord';
import { SAVE_TITLES } from '../../Models/Config/SaveReport';
import { SECTION_TITLES, type ConfigSection } from '../../Models/DeviceConfig';
import type { Toast } from '../../Models/Toast';

const NOT_SENT_MESSAGES = {
  linkDown: 'The link to the monitor was lost. Nothing was sent or queued.',
  readFailed: 'The monitor’s current settings could not be read, so nothing was sent.',
};

export type NotSentCause = keyof typeof NOT_SENT_MESSAGES;

export function createNotSentToast(section: ConfigSection, cause: NotSentCause): Toast {
  const title = `${SECTION_TITLES[section]} not saved`;
  return { tone: 'warning', title, message: NOT_SENT_MESSAGES[cause] };
}

/** For a write that the end of its session interrupted, when no form remains to show it. */
export function createInterruptedToast(section: ConfigSection, displayName: string): Toast {
  return {
    tone: 'warning',
    title: SAVE_TITLES.unconfirmed,
    message: `Connect to ${displayName} again and check ${SECTION_TITLES[section]}.`,
  };
}

/** For the outcome of an unconfirmed write, which arrives when the user may be on any screen. */
export function createResolvedToast({ section, result }: SaveRecord): Toast {
  const sectionTitle = SECTION_TITLES[section];
  if (result === 'verified') {
    const message = 'The monitor applied the change before the link was lost.';
    return { tone: 'success', title: `${sectionTitle} saved`, message };
  }
  const message = 'The monitor does not have the values you requested. See Configuration.';
  return { tone: 'warning', title: `${sectionTitle} not saved`, message };
}
