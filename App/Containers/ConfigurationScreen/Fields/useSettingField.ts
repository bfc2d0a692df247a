import { getInputText, type SettingEdit } from '../../../Models/Config/SectionDraft';
import {
  getSettingValue,
  type ChoiceSetting,
  type ChoiceValue,
  type Setting,
  type SettingValue,
  type TextSetting,
} from '../../../Models/Config/Setting';
import { formatInputText } from '../../../Models/Config/settingText';
import type { TemperatureUnit } from '../../../Models/temperature';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { settingEdited } from '../../../Stores/Drafts/actions';
import { selectDraft, selectResolvedDraft } from '../../../Stores/Drafts/selectors';
import { useAppDispatch, useAppSelector } from '../../../Stores/hooks';
import { selectAreFormsLocked } from '../../../Stores/Saves/selectors';

// Each field subscribes to its own part of the store, so a keystroke renders few components.

interface SettingField {
  savedValue: SettingValue;
  error: string | undefined;
  isLocked: boolean;
  unit: TemperatureUnit;
}

export interface TextSettingField extends SettingField {
  text: string;
  setText: (text: string) => void;
}

export interface ChoiceSettingField extends SettingField {
  value: SettingValue;
  setValue: (value: ChoiceValue) => void;
}

/** Returns the value of `setting` with the draft applied. */
export function useDraftValue(setting: Setting): SettingValue {
  const { section } = setting;
  return useAppSelector(state =>
    getSettingValue(setting, selectResolvedDraft(state, section).config[section]),
  );
}

function useSettingField(
  setting: Setting,
): SettingField & { setEdit: (edit: SettingEdit | null) => void } {
  const { section, path } = setting;
  const dispatch = useAppDispatch();
  const savedSection = useAppSelector(state => selectDeviceConfig(state)[section]);
  return {
    savedValue: getSettingValue(setting, savedSection),
    error: useAppSelector(state => selectResolvedDraft(state, section).errors[path]),
    isLocked: useAppSelector(selectAreFormsLocked),
    unit: useAppSelector(selectTempUnit),
    setEdit: edit => dispatch(settingEdited({ section, savedValue: savedSection, path, edit })),
  };
}

export function useTextSetting(setting: TextSetting): TextSettingField {
  const { setEdit, ...field } = useSettingField(setting);
  const { savedValue, unit } = field;
  const edit = useAppSelector(state => selectDraft(state, setting.section)?.edits[setting.path]);
  return {
    ...field,
    text: getInputText(setting, savedValue, edit, unit),
    setText: text =>
      setEdit(text === formatInputText(setting, savedValue, unit) ? null : { text, unit }),
  };
}

export function useChoiceSetting(setting: ChoiceSetting): ChoiceSettingField {
  const { setEdit, ...field } = useSettingField(setting);
  return {
    ...field,
    value: useDraftValue(setting),
    setValue: value => setEdit(value === field.savedValue ? null : { value }),
  };
}
