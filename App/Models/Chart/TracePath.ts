import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DataPoint } from './downsample';
import type { Trace, TraceFragment } from './Trace';

/** Maps data to drawing coordinates. Path data is cached for as long as the object is reused. */
export interface Projection {
  getX: (ts: number) => number;
  getY: (value: number) => number;
}

/** SVG path data. */
export interface TracePath {
  line: string;
  /** A minimal segment for each isolated sample, which a round line cap draws as a dot. */
  dots: string;
}

function formatPoint({ ts, value }: DataPoint, { getX, getY }: Projection): string {
  return `${Math.round(getX(ts) * 10) / 10} ${Math.round(getY(value) * 10) / 10}`;
}

const createFragmentPath = weakMapMemoize(
  (fragment: TraceFragment, projection: Projection): TracePath => {
    const path = { line: '', dots: '' };
    fragment.runs.forEach((run, index) => {
      const isContinuation = index === 0 && fragment.continuesPrevious;
      const isContinued = index === fragment.runs.length - 1 && fragment.continuesInNext;
      const coordinates = run.map(point => formatPoint(point, projection)).join('L');
      if (run.length === 1 && !isContinuation && !isContinued) {
        path.dots += `M${coordinates}h0.1`;
      } else {
        path.line += `${isContinuation ? 'L' : 'M'}${coordinates}`;
      }
    });
    return path;
  },
);

export function createTracePath({ fragments }: Trace, projection: Projection): TracePath {
  const paths = fragments.map(fragment => createFragmentPath(fragment, projection));
  return {
    line: paths.map(path => path.line).join(''),
    dots: paths.map(path => path.dots).join(''),
  };
}
