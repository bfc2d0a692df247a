import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import type { SaveConfirmation } from '../../Models/Config/SaveConfirmation';
import type { SaveOutcome } from '../../Models/Config/SaveRecord';
import { areRisksAccepted, findSaveRisks, RELAY_SECTIONS } from '../../Models/Config/SaveRisk';
import { resolveDraft, type SectionDraft } from '../../Models/Config/SectionDraft';
import type { SectionConfig } from '../../Models/Config/Setting';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectDisplayName } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { selectDraft } from '../../Stores/Drafts/selectors';
import { selectActiveSaveId, selectConfirmation } from '../../Stores/Saves/selectors';
import {
  confirmationRequested,
  saveAborted,
  saveConflictFound,
  saveFinished,
  saveStarted,
} from '../../Stores/Saves/slice';
import { toastRequested } from '../../Stores/Toast/slice';
import type { MonitorSession, WriteOutcome } from '../Session/MonitorSession';
import { PredictionFrameSource } from './PredictionFrameSource';
import { createInterruptedToast, createNotSentToast, type NotSentCause } from './saveToasts';
import { watchLinkState } from './watchLinkState';

interface SaveRequest {
  id: number;
  section: ConfigSection;
  linkId: number;
  /** The draft at the moment of the tap. Nothing else is written. */
  draft: SectionDraft;
  /** What the user has confirmed, if anything. */
  accepted?: SaveConfirmation;
}

function getSaveOutcome(
  outcome: Exclude<WriteOutcome, { status: 'notSent' }>,
  requestedValue: SectionConfig,
): SaveOutcome {
  switch (outcome.status) {
    case 'readBack': {
      const result = isEqual(outcome.value, requestedValue) ? 'verified' : 'mismatch';
      return { result, actualValue: outcome.value };
    }
    case 'rejected':
      return { result: 'rejected', actualValue: null, errorCode: outcome.errorCode };
    case 'unconfirmed':
      return { result: 'unconfirmed', actualValue: null };
  }
}

/**
 * The save routine of all sections: re-read, check, write once, read back. One save runs at a
 * time, on one link. Its progress and result arrive in the store.
 */
export class ConfigSaver {
  private readonly frames: PredictionFrameSource;
  private saveCount = 0;

  constructor(
    private readonly store: AppStore,
    private readonly session: MonitorSession,
  ) {
    this.frames = new PredictionFrameSource(store);
    watchLinkState(store, () => session.getTime());
  }

  saveSection(section: ConfigSection): Promise<void> {
    return this.runSave(section);
  }

  /** Repeats every check, because a confirmation may have been open for any length of time. */
  confirmSave(confirmation: SaveConfirmation): Promise<void> {
    return this.runSave(confirmation.section, confirmation);
  }

  private async runSave(section: ConfigSection, accepted?: SaveConfirmation): Promise<void> {
    const state = this.store.getState();
    const draft = selectDraft(state, section);
    if (!draft || selectActiveSaveId(state) !== null || selectConfirmation(state)) {
      return;
    }
    const linkId = this.session.getLinkId();
    if (linkId === null || (accepted && accepted.linkId !== linkId)) {
      return this.reportNotSent(section, 'linkDown');
    }

    const request = { id: ++this.saveCount, section, linkId, draft, accepted };
    this.store.dispatch(saveStarted({ id: request.id, section }));
    try {
      const failure = await this.refreshSaveInputs(request);
      if (failure) {
        return this.reportNotSent(section, failure);
      }
      const requestedValue = this.checkRequest(request);
      if (requestedValue) {
        await this.writeValue(request, requestedValue);
      }
    } finally {
      if (this.isActive(request)) {
        this.store.dispatch(saveAborted());
      }
    }
  }

  /** Brings everything that `checkRequest` reads up to date. Returns null on success. */
  private async refreshSaveInputs({ section, linkId }: SaveRequest): Promise<NotSentCause | null> {
    let failure: NotSentCause | null = null;
    try {
      await (RELAY_SECTIONS.includes(section)
        ? this.readRelaySections()
        : this.session.readSection(section));
    } catch {
      failure = 'readFailed';
    }
    return this.session.getLinkId() === linkId ? failure : 'linkDown';
  }

  /** The prediction and the cross-section rules of any one relay section depend on all of them. */
  private async readRelaySections(): Promise<void> {
    await this.frames.waitForFrame();
    for (const section of RELAY_SECTIONS) {
      await this.session.readSection(section);
    }
    // This waits only if the reads have found a change.
    await this.frames.waitForFrame();
  }

  /** Returns the value to write, or null if the save needs the user first. */
  private checkRequest({ section, linkId, draft, accepted }: SaveRequest): SectionConfig | null {
    const state = this.store.getState();
    const savedConfig = selectDeviceConfig(state);
    const actualValue = savedConfig[section];
    if (!isEqual(actualValue, draft.base)) {
      this.store.dispatch(
        saveConflictFound({ result: 'conflict', section, oldValue: draft.base, actualValue }),
      );
      return null;
    }

    const resolved = resolveDraft(section, savedConfig, draft, selectTempUnit(state));
    const requestedConfig = resolved.config;
    const isRequested =
      !accepted || isEqual(accepted.requestedConfig[section], requestedConfig[section]);
    if (!resolved.isDirty || !isEmpty(resolved.errors) || !isRequested) {
      return null;
    }

    const frame = this.frames.getFrame();
    const risks = findSaveRisks(section, savedConfig, requestedConfig, frame);
    if (!areRisksAccepted(risks, accepted?.risks ?? [])) {
      const assessment = { linkId, savedConfig, requestedConfig, risks, frame };
      this.store.dispatch(
        confirmationRequested({ section, ...assessment, isRepeated: !!accepted }),
      );
      return null;
    }
    return requestedConfig[section];
  }

  private async writeValue(request: SaveRequest, requestedValue: SectionConfig): Promise<void> {
    const { id, section, draft } = request;
    const displayName = selectDisplayName(this.store.getState());
    const outcome = await this.session.writeSection(section, requestedValue);
    if (outcome.status === 'notSent') {
      this.reportNotSent(section, 'linkDown');
    } else if (this.isActive(request)) {
      const record = { id, section, oldValue: draft.base, requestedValue };
      const ts = this.session.getTime();
      this.store.dispatch(
        saveFinished({ ...record, ...getSaveOutcome(outcome, requestedValue), ts }),
      );
    } else {
      this.store.dispatch(toastRequested(createInterruptedToast(section, displayName)));
    }
  }

  /** False once the save has ended, or its session has. */
  private isActive({ id }: SaveRequest): boolean {
    return selectActiveSaveId(this.store.getState()) === id;
  }

  private reportNotSent(section: ConfigSection, cause: NotSentCause): void {
    this.store.dispatch(toastRequested(createNotSentToast(section, cause)));
  }
}
