/** Runs `task` once all earlier tasks of the same queue have settled. */
export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
