import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

/** iOS dismisses a modal shortly after React hides it, and refuses to present another until then. */
const DISMISSAL_DELAY_MS = 100;

type QueueState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetQueueContext = createContext<QueueState | null>(null);

/** Presents sheets one at a time. A sheet that opens after a Bluetooth read can find another open. */
export function SheetQueue({ children }: { children: ReactNode }): ReactElement {
  return <SheetQueueContext value={useState<string[]>([])}>{children}</SheetQueueContext>;
}

function removeFirstOccurrence(sheetIds: string[], sheetId: string): string[] {
  const firstIndex = sheetIds.indexOf(sheetId);
  return sheetIds.filter((_sheetId, index) => index !== firstIndex);
}

/** Keeps the calling sheet in the queue while `isQueued`. Returns true while it is at the head. */
export function useSheetQueue(isQueued: boolean): boolean {
  const queue = useContext(SheetQueueContext);
  if (!queue) {
    throw new Error('useSheetQueue was called outside SheetQueue.');
  }
  const [sheetIds, setSheetIds] = queue;
  const sheetId = useId();

  useEffect(() => {
    if (isQueued) {
      setSheetIds(ids => [...ids, sheetId]);
      return () => {
        const dequeueSheet = (): void => setSheetIds(ids => removeFirstOccurrence(ids, sheetId));
        setTimeout(dequeueSheet, DISMISSAL_DELAY_MS);
      };
    }
  }, [isQueued, sheetId, setSheetIds]);

  return sheetIds[0] === sheetId;
}
