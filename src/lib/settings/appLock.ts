const LOCK_TIMEOUT_MS = 60_000;

/**
 * The share sheet and the file picker put the app in the background briefly, so a short absence
 * does not lock. A negative duration means that the clock was set back, which does.
 */
export function shouldLockAfterBackground(durationMs: number): boolean {
  return durationMs < 0 || durationMs >= LOCK_TIMEOUT_MS;
}
