import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '../../Components/SegmentedControl';
import { GRAPH_WINDOWS_MIN } from '../../Models/AppSettings';
import { selectGraphWindowMin } from '../../Stores/AppSettings/selectors';
import { graphWindowChanged } from '../../Stores/AppSettings/slice';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';

const OPTIONS = GRAPH_WINDOWS_MIN.map(value => ({ value, label: `${value} min` }));

export const WindowSelector = memo(function WindowSelectorView(): ReactElement {
  const dispatch = useAppDispatch();
  const windowMin = useAppSelector(selectGraphWindowMin);
  return (
    <SegmentedControl
      accessibilityLabel="Time window"
      options={OPTIONS}
      value={windowMin}
      onChange={value => dispatch(graphWindowChanged(value))}
    />
  );
});
