import { shouldLockAfterBackground } from '@/lib/settings/appLock';
import { createDefaultSettings } from '@/lib/settings/settings';

test.each([
  ['es', 'es'],
  ['ca', 'es'],
  ['gl', 'es'],
  ['eu', 'es'],
  ['fr', 'en'],
  [null, 'en'],
])('the device language %s defaults to %s', (languageCode, expectedLanguage) => {
  expect(createDefaultSettings({ languageCode, regionCode: null }).language).toBe(expectedLanguage);
});

test.each([
  ['US', 'mdy'],
  ['MX', 'dmy'],
  [null, 'dmy'],
])('the region %s defaults to %s', (regionCode, expectedFormat) => {
  expect(createDefaultSettings({ languageCode: 'es', regionCode }).dateFormat).toBe(expectedFormat);
});

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %i ms in the background, locking is %s', (durationMs, expected) => {
  expect(shouldLockAfterBackground(durationMs)).toBe(expected);
});
