export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. A failed task does not stop the next. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
