import { setTimeZone } from '../../../test/setup/timeZone';
import { getRetirementStatus } from '../retirement';

const TODAY = '2027-01-10';

// Each interval crosses a daylight saving transition in the last two zones.
describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  it.each([
    ['yesterday', '2027-01-09', 'retired'],
    ['today', TODAY, 'retiringSoon'],
    ['in 180 days', '2027-07-09', 'retiringSoon'],
    ['in 181 days', '2027-07-10', 'available'],
  ])('classifies a retirement %s (%s) as %s', (_description, retireDate, expectedStatus) => {
    setTimeZone(timeZone);

    expect(getRetirementStatus(retireDate, TODAY)).toBe(expectedStatus);
  });
});
