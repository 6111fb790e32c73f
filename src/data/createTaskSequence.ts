/** Returns a function that runs each task after the previous one has settled. */
export function createTaskSequence(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
