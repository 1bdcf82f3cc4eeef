import { useEffect, useState } from 'react';
import { startApp } from './startApp';

/** Returns `{ context, draft }` once the app has started, or `{ error }`. */
export function useStartup(services) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const startup = startApp(services).catch((error) => {
      services.logger.warn('startup_failed', error);
      return { error };
    });
    startup.then((startupResult) => {
      if (isCurrent) setResult(startupResult);
    });

    return () => {
      isCurrent = false;
      startup
        .then(({ context }) => context?.database.closeConnection())
        .catch((error) => services.logger.warn('database_close_failed', error));
    };
  }, [services, attemptCount]);

  function restartApp() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, restartApp };
}
