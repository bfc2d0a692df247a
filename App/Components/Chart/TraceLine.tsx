import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Trace } from '../../Models/Chart/Trace';
import { createTracePath, type Projection } from '../../Models/Chart/TracePath';
import type { SeriesStroke } from './seriesStroke';

interface TraceLineProps extends SeriesStroke {
  trace: Trace;
  projection: Projection;
  lineWidth: number;
}

/** A line with its gaps, and a dot for each isolated sample. */
export function TraceLine({
  trace,
  projection,
  color,
  dashes,
  lineWidth,
}: TraceLineProps): ReactElement {
  const { line, dots } = createTracePath(trace, projection);
  return (
    <>
      <Path
        testID={`line-${trace.series.id}`}
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeDasharray={dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dots !== '' && (
        <Path
          testID={`dots-${trace.series.id}`}
          d={dots}
          stroke={color}
          strokeWidth={lineWidth + 3}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
