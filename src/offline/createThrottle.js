/** Runs `task` once, `delayMs` after the first of any number of `schedule` calls. */
export function createThrottle(task, delayMs) {
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  function schedule() {
    timer ??= setTimeout(() => {
      timer = null;
      task();
    }, delayMs);
  }

  return { schedule, cancel };
}
