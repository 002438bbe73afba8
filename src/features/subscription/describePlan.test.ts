import {parseEntitlement} from '@hitherto/domain/subscription/entitlement';
import {millisecondsInDay as DAY, millisecondsInHour as HOUR} from 'date-fns/constants';
import {describePlan} from './describePlan';

const NOW = new Date(2027, 0, 10, 12).getTime();
const describeFields = (fields) => describePlan({...parseEntitlement(), ...fields}, NOW);

test.each([
  [14 * DAY, '14 days left, until January 24, 2027'],
  [14 * DAY + HOUR, '14 days left, until January 24, 2027'],
  [HOUR, '1 day left, until January 10, 2027'],
])('describes a trial with %i ms left as "%s"', (remainingMs, expectedSubtitle) => {
  const {subtitle} = describeFields({premiumState: 'trial', trialEndsAt: NOW + remainingMs});
  expect(subtitle).toBe(expectedSubtitle);
});

test('describes an expired trial as ended before the server has lapsed it', () => {
  expect(describeFields({premiumState: 'trial', trialEndsAt: NOW}).title).toBe('Premium has ended');
});

test('gives the end of the paid period', () => {
  const {subtitle} = describeFields({premiumState: 'active', premiumExpiresAt: NOW + 30 * DAY});
  expect(subtitle).toBe('Yours through February 9, 2027');
});
