import { useEffect, useRef, useState } from 'react';
import { reportError } from '../actions/diagnostics';
import { useAppContext } from '../providers/AppContextProvider';

/**
 * Runs one long task at a time. `runTask(task)` calls `task({ onProgress, signal })`. Leaving the
 * screen cancels it, and a cancellation is not an error.
 */
export function useCancellableTask(failureName) {
  const context = useAppContext();
  const controllerRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const [percentage, setPercentage] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setIsRunning(true);
    setPercentage(null);
    setError(null);
    try {
      await task({
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
      });
    } catch (taskError) {
      if (taskError.code === 'cancelled') return;
      reportError(context, failureName, taskError);
      setError(taskError);
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    percentage,
    error,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
