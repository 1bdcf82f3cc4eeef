import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { reportError } from '../actions/diagnostics';
import { useAppContext, useVisitState } from '../providers/AppContextProvider';

/** Returns the visits' revision, frozen while the screen is hidden so that it runs no query. */
function useFocusedRevision() {
  const revision = useVisitState((visits) => visits.revision);
  const isFocused = useIsFocused();
  const [focusedRevision, setFocusedRevision] = useState(revision);
  if (isFocused && focusedRevision !== revision) setFocusedRevision(revision);
  return focusedRevision;
}

/**
 * Runs the memoized `query(connection, revision)`, and again whenever it or the visits change.
 * `data` is undefined until the first result, and keeps the previous result while reloading.
 */
export function useVisitQuery(query) {
  const context = useAppContext();
  const revision = useFocusedRevision();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ data: undefined, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    context.database
      .runQuery((connection) => (isCurrent ? query(connection, revision) : undefined))
      .then((data) => {
        if (isCurrent) setResult({ data, hasFailed: false });
      })
      .catch((error) => {
        reportError(context, 'query_failed', error);
        if (isCurrent) setResult({ data: undefined, hasFailed: true });
      });
    return () => {
      isCurrent = false;
    };
  }, [context, query, revision, attemptCount]);

  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}
