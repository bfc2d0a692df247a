import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';

import { createDraft, rebaseDraft, type SectionDraft } from '../../Models/Config/SectionDraft';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { saveConflictFound, saveFinished, unconfirmedSaveResolved } from '../Saves/slice';
import { isSessionBoundary } from '../sessionActions';
import { draftLoaded, draftsDiscarded, settingEdited } from './actions';

type DraftsState = Partial<Record<ConfigSection, SectionDraft>>;

const initialState: DraftsState = {};

const isSaveReported = isAnyOf(saveConflictFound, saveFinished, unconfirmedSaveResolved);

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(settingEdited, (drafts, { payload: { section, savedValue, path, edit } }) => {
        const draft = drafts[section] ?? { base: savedValue, edits: {} };
        if (edit) {
          draft.edits[path] = edit;
        } else {
          delete draft.edits[path];
        }
        drafts[section] = isEmpty(draft.edits) ? undefined : draft;
      })
      .addCase(draftLoaded, (drafts, { payload: { section, savedValue, value } }) => {
        drafts[section] = createDraft(section, savedValue, value);
      })
      .addCase(draftsDiscarded, (drafts, { payload: sections }) => {
        sections.forEach(section => delete drafts[section]);
      })
      .addMatcher(isSaveReported, (drafts, { payload: report }) => {
        const { section } = report;
        const draft = drafts[section];
        if (draft && report.result === 'mismatch') {
          drafts[section] = createDraft(section, report.actualValue, report.requestedValue);
        } else if (draft && report.actualValue) {
          drafts[section] = rebaseDraft(section, draft, report.actualValue);
        }
      })
      .addMatcher(isSessionBoundary, () => initialState),
});

export const draftsReducer = slice.reducer;
