/** Returns a function that runs async tasks one at a time, in the order of its calls. */
export function createSerialQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
