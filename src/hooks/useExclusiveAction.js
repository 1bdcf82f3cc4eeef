import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. `runAction` calls the async `action` unless it is running. */
export function useExclusiveAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
