export const RECOVERY_COPY_DELAY_MS = 5000;

/** Debounces `writeCopy`, because a file write blocks the JavaScript thread. */
export function createRecoveryScheduler(writeCopy: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCopyStale = false;

  function cancelWrite(): void {
    clearTimeout(timer);
  }

  /** The next flush writes the copy. */
  function markStale(): void {
    isCopyStale = true;
  }

  function scheduleWrite(): void {
    cancelWrite();
    markStale();
    timer = setTimeout(flushWrite, RECOVERY_COPY_DELAY_MS);
  }

  /** Never rejects: the records are already committed, and the next flush tries again. */
  async function flushWrite(): Promise<void> {
    cancelWrite();
    if (!isCopyStale) return;
    isCopyStale = false;
    try {
      await writeCopy();
    } catch {
      isCopyStale = true;
    }
  }

  return { markStale, scheduleWrite, flushWrite, cancelWrite };
}
