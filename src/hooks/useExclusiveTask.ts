import { useRef, useState } from 'react';

/** Runs one task at a time and ignores calls made meanwhile, such as a double tap on Save. */
export function useExclusiveTask() {
  // A second tap can arrive before the state has rendered, so the guard is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
