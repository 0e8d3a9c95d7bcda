/** Returns a function that starts each task after the previous one has settled. */
export function createSerialExecutor() {
  let previousTask = Promise.resolve();
  return function executeTask(task) {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
