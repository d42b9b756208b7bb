import { describePlan } from '@/services/billing';
import { parsePeriod } from '@/services/billing/period';

it.each([
  ['P1M', 'P1W', 'Monthly', 'Free for 7 days, then £3 a month.'],
  ['P1Y', 'P1W3D', 'Yearly', 'Free for 10 days, then £3 a year.'],
  ['P3M', 'P1M', '3 months', 'Free for 1 month, then £3 every 3 months.'],
  ['P1W', '', 'Weekly', '£3 a week, starting today.'],
])('states the terms of a %s plan with the trial "%s"', (period, trial, name, charge) => {
  const plan = { id: 'pro', price: '£3', period: parsePeriod(period), trial: parsePeriod(trial) };
  expect(describePlan(plan)).toMatchObject({ name, charge });
});
