/** Rejects with `timeoutError` unless `promise` settles in time. The work itself is not aborted. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutError: Error = new Error(`No reply within ${timeoutMs} ms`),
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
