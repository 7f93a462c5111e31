/** A first-in, first-out lock. It is not reentrant. */
export function createMutex() {
  const waiters: (() => void)[] = [];
  let isLocked = false;

  async function lock() {
    if (isLocked) {
      await new Promise<void>(resolve => waiters.push(resolve));
    }
    isLocked = true;
  }

  function unlock() {
    const resumeWaiter = waiters.shift();
    if (resumeWaiter) {
      resumeWaiter();
    } else {
      isLocked = false;
    }
  }

  async function runExclusive<Result>(task: () => Promise<Result>) {
    await lock();
    try {
      return await task();
    } finally {
      unlock();
    }
  }

  return { lock, unlock, runExclusive };
}
