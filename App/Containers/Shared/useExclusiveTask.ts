import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task` unless an earlier one is still running, so a double tap acts once. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  // The ref also blocks a second tap that arrives before the next render.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
