export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A rejection reaches its caller and the queue continues. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
