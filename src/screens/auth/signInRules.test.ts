import { getResendWaitSeconds, parseCodeInput } from './signInRules';

it.each([
  ['0', '', '0'],
  ['04', '042', '04'],
  ['042 917', '', '042917'],
  ['Code: 042-917, valid for 10 minutes', '', '042917'],
  ['12042 917', '12', '042917'],
  ['111111042917', '111111', '042917'],
  ['0429175', '042917', '042917'],
])('parses %j after %j as %j', (text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

it.each([
  [0, 30],
  [29_999, 1],
  [30_000, 0],
  [-3_600_000, 0],
])('waits, %d ms after sending, %d s', (elapsedMs, expectedSeconds) => {
  expect(getResendWaitSeconds(0, elapsedMs)).toBe(expectedSeconds);
});
