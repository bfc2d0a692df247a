import { createSelector } from '@reduxjs/toolkit';

import {
  resolveDraft,
  type ResolvedDraft,
  type SectionDraft,
} from '../../Models/Config/SectionDraft';
import { CONFIG_SECTIONS, type ConfigSection } from '../../Models/DeviceConfig';
import { selectTempUnit } from '../AppSettings/selectors';
import { selectDeviceConfig } from '../Config/selectors';
import type { RootState } from '../rootReducer';

export const selectDraft = (state: RootState, section: ConfigSection): SectionDraft | undefined =>
  state.drafts[section];

/** Memoized per section, so an edit in one section leaves the others' results identical. */
export const selectResolvedDraft: (state: RootState, section: ConfigSection) => ResolvedDraft =
  createSelector(
    [
      (_state: RootState, section: ConfigSection) => section,
      selectDeviceConfig,
      selectDraft,
      selectTempUnit,
    ],
    resolveDraft,
  );

/** The sections with unsaved changes. Safe outside a session. Compare with `shallowEqual`. */
export const selectDirtySections = (state: RootState): ConfigSection[] =>
  CONFIG_SECTIONS.filter(
    section => selectDraft(state, section) && selectResolvedDraft(state, section).isDirty,
  );
