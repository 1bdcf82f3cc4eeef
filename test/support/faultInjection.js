const SYNCHRONOUS_HELPERS = ['addTemporaryFile', 'getFileUri', 'listPaths'];

function listMethods({ database, fileStorage, imageResizer, zipArchive }) {
  return [database.connection, fileStorage, imageResizer, zipArchive].flatMap((service) =>
    Object.entries(service)
      .filter(([name, value]) => typeof value === 'function' && !SYNCHRONOUS_HELPERS.includes(name))
      .map(([name, method]) => ({ service, name, method }))
  );
}

/**
 * Runs `operation` while each file and database call for which `shouldFail(callIndex)` is true
 * rejects without effect. Returns the number of calls, and whether `operation` rejected.
 */
export async function runWithFaults(services, shouldFail, operation) {
  const methods = listMethods(services);
  let callCount = 0;
  for (const { service, name, method } of methods) {
    service[name] = async (...parameters) => {
      const callIndex = callCount;
      callCount += 1;
      if (shouldFail(callIndex)) throw new Error(`Injected failure of call ${callIndex} (${name})`);
      return method(...parameters);
    };
  }
  const [{ status }] = await Promise.allSettled([operation()]);
  for (const { service, name, method } of methods) service[name] = method;
  return { callCount, isRejected: status === 'rejected' };
}

/** Does what SQLite does when the process ends inside a transaction. */
export async function rollBackOpenTransaction({ database: { connection } }) {
  if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
}

/** Makes the next `methodName` call whose SQL matches `pattern` reject. */
export function failNextStatement({ database: { connection } }, methodName, pattern) {
  const method = connection[methodName];
  let hasFailed = false;
  connection[methodName] = async (sql, parameters) => {
    if (hasFailed || !pattern.test(sql)) return method(sql, parameters);
    hasFailed = true;
    throw new Error('disk I/O error');
  };
}

export function createSequentialIdGenerator() {
  let idCount = 0;
  return {
    createUuid() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
