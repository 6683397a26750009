import { estimateGaDaysFromCrl, parseCrlMm } from '@/lib/dating/crownRumpLength';

test.each([
  ['robinson', 5, 42],
  ['robinson', 45, 79],
  ['robinson', 84, 99],
  ['intergrowth', 15, 59],
  ['intergrowth', 45, 78],
  ['intergrowth', 60, 87],
  ['intergrowth', 95, 105],
])('%s gives, for %i mm, %i days', (formula, crlMm, expectedDays) => {
  expect(estimateGaDaysFromCrl(crlMm, formula)).toEqual({ ok: true, value: expectedDays });
});

test.each([
  ['robinson', 4.9, { min: 5, max: 84, suggestsOtherBiometry: false }],
  ['robinson', 84.1, { min: 5, max: 84, suggestsOtherBiometry: true }],
  ['robinson', NaN, { min: 5, max: 84 }],
  ['intergrowth', 14.9, { min: 15, max: 95 }],
  ['intergrowth', 95.1, { min: 15, max: 95 }],
])('%s refuses %d mm and names its range', (formula, crlMm, expectedError) => {
  expect(estimateGaDaysFromCrl(crlMm, formula).error).toMatchObject(expectedError);
});

test.each([
  ['45,5', 45.5],
  ['45.5', 45.5],
  ['45,', 45],
  ['4e1', NaN],
])('the text "%s" is %d mm', (text, expectedMm) => {
  expect(parseCrlMm(text)).toBe(expectedMm);
});
