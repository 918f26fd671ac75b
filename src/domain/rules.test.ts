import cases from '../../contracts/rule-cases.json';
import { getDistanceM, isWithinAccessRadius } from './proximity';
import { getNextStatus, isStartAllowed } from './transitions';

it.each(cases.transitions)(
  'maps $action from $status to $expectedStatus',
  ({ status, action, expectedStatus }) => {
    expect(getNextStatus(status, action)).toBe(expectedStatus);
  },
);

it.each(cases.startRule)(
  'gives allowed=$allowed for a start $minutesBeforeWindowStart minutes early',
  ({ minutesBeforeWindowStart, allowed }) => {
    const windowStart = '2027-03-01T10:00:00+01:00';
    const time = Date.parse(windowStart) - minutesBeforeWindowStart * 60_000;

    expect(isStartAllowed(windowStart, time)).toBe(allowed);
  },
);

it.each(cases.distances)(
  'measures $distanceM m between $from and $to',
  ({ from, to, distanceM }) => {
    expect(getDistanceM(from, to)).toBeCloseTo(distanceM, 0);
  },
);

it.each(cases.proximity)(
  'gives allowed=$allowed at $distanceM m with an accuracy of $accuracyM m',
  ({ distanceM, accuracyM, allowed }) => {
    expect(isWithinAccessRadius(distanceM, accuracyM)).toBe(allowed);
  },
);
