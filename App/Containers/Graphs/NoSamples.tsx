import type { ReactElement } from 'react';

import { EmptyState } from '../../Components/EmptyState';
import { useAppSelector } from '../../Stores/hooks';
import { selectIsStale } from '../../Stores/Live/selectors';

export function NoSamples(): ReactElement {
  const isStale = useAppSelector(selectIsStale);
  return isStale ? (
    <EmptyState
      icon="chart-line"
      tone="warning"
      title="Nothing to graph yet"
      message="The monitor is not sending readings. Move closer to it, or reconnect."
    />
  ) : (
    <EmptyState
      icon="chart-line"
      title="Collecting readings"
      message="The graph starts after two readings and keeps the last 60 minutes of this session."
    />
  );
}
