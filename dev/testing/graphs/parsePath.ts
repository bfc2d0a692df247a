export interface PathPoint {
  x: number;
  y: number;
}

/** Returns the points of each subpath in the path data that `createTracePath` writes. */
export function parsePath(pathData: string): PathPoint[][] {
  return pathData
    .split('M')
    .slice(1)
    .map(subpath =>
      subpath.split('L').map(coordinates => {
        const [x, y] = coordinates.split(' ').map(parseFloat);
        return { x, y };
      }),
    );
}
