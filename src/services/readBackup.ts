import { type BackupResult, parseBackupInBatches } from '@/lib/backup/parseBackup';

/** Lets the JavaScript thread's pending work run: rendering, touches and timers. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `parseBackup`, with a pause between batches so that a large file does not freeze the app. */
export async function readBackup(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): Promise<BackupResult> {
  const batches = parseBackupInBatches(bytes);
  let step = batches.next();
  while (!step.done) {
    onProgress?.(step.value);
    await yieldToEventLoop();
    step = batches.next();
  }
  return step.value;
}
