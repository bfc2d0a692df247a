import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../Components/Form/TextField';
import {
  REPORT_TEXT_FIELDS,
  validateReportText,
  type ReportTextField,
} from '../../Models/Report/ReportForm';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { selectReportForm } from '../../Stores/Report/selectors';
import { reportTextChanged } from '../../Stores/Report/slice';

interface ReportFieldProps extends Omit<TextFieldProps, 'label'> {
  field: ReportTextField;
}

export function ReportField({ field, ...textFieldProps }: ReportFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => selectReportForm(state).texts[field]);
  return (
    <TextField
      label={REPORT_TEXT_FIELDS[field].label}
      value={text}
      error={validateReportText(field, text)}
      onChangeText={newText => dispatch(reportTextChanged({ field, text: newText }))}
      {...textFieldProps}
    />
  );
}
