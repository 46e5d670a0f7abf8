import { clock } from '@/device/clock';
import { FREE_ENTITLEMENT } from '@/models/plan/allowance';
import { billing, forgetPlan, sandboxStore } from './billingService';

// Noon on the phone, whose calendar counts the days.
const noon = day => new Date(`${day}T12:00`);
const travelTo = day => clock.now.mockReturnValue(noon(day).getTime());
const until = (day, trialing = false) => ({
  tier: 'plus',
  source: 'subscription',
  expiresAt: noon(day).toISOString(),
  trialing,
});
const LIFETIME = {
  tier: 'pro',
  source: 'lifetime',
  expiresAt: null,
  trialing: false,
};

const trialDays = async () =>
  Object.fromEntries(
    (await billing.getProducts()).map(product => [
      product.id,
      product.trialDays,
    ]),
  );

beforeEach(() => {
  Object.assign(sandboxStore, { delayMs: 600, outcome: 'succeed' });
  jest.spyOn(clock, 'sleep').mockResolvedValue();
  jest.spyOn(clock, 'now');
  travelTo('2026-05-10');
});

afterEach(() => jest.restoreAllMocks());

test('Billing has exactly four methods, and three products', async () => {
  expect(Object.keys(billing)).toEqual([
    'getProducts',
    'purchase',
    'restore',
    'currentEntitlement',
  ]);
  expect(await trialDays()).toEqual({ monthly: 0, yearly: 7, lifetime: 0 });
  await expect(billing.purchase('weekly')).rejects.toThrow(
    'no plan called “weekly”',
  );
});

test('a month runs out, and restoring does not bring it back', async () => {
  await billing.purchase('monthly');
  travelTo('2026-06-09');
  expect(await billing.currentEntitlement()).toEqual(until('2026-06-10'));
  travelTo('2026-06-10');
  expect(await billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  expect(await billing.restore()).toEqual(FREE_ENTITLEMENT);
});

test('the trial is given once, also to a phone that has forgotten it', async () => {
  expect(await billing.purchase('yearly')).toEqual(until('2026-05-17', true));
  travelTo('2026-05-20');
  await forgetPlan();
  expect(await trialDays()).toMatchObject({ yearly: 0 });
  expect(await billing.purchase('yearly')).toEqual(until('2027-05-20'));
});

test('no purchase shortens a plan, not even two at once', async () => {
  await Promise.all([billing.purchase('yearly'), billing.purchase('yearly')]);
  expect(await billing.purchase('monthly')).toEqual(until('2027-06-17'));
  await billing.purchase('lifetime');
  await billing.purchase('monthly');
  travelTo('2076-01-01');
  expect(await billing.currentEntitlement()).toEqual(LIFETIME);
});

test('restoring brings back a plan that the app has forgotten', async () => {
  await billing.purchase('lifetime');
  await forgetPlan();
  expect(await billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  await billing.restore();
  expect(await billing.currentEntitlement()).toEqual(LIFETIME);
});

test.each([
  [{ outcome: 'cancel' }, null],
  [{ outcome: 'fail' }, expect.stringContaining('refused')],
  [{ outcome: 'stall' }, expect.stringContaining('too long')],
  [{ delayMs: 60_000 }, expect.stringContaining('too long')],
])(
  'a store set to %j leaves the tier unchanged, now and later',
  async (setting, answer) => {
    await billing.purchase('monthly');
    Object.assign(sandboxStore, setting);
    expect(
      await billing.purchase('lifetime').catch(({ message }) => message),
    ).toEqual(answer);
    expect(await billing.currentEntitlement()).toEqual(until('2026-06-10'));

    Object.assign(sandboxStore, { delayMs: 0, outcome: 'succeed' });
    expect(await billing.restore()).toEqual(until('2026-06-10'));
  },
);

test('nothing unlocks while the store has not answered', async () => {
  let answer;
  clock.sleep.mockReturnValue(new Promise(resolve => (answer = resolve)));
  const purchase = billing.purchase('lifetime');
  await new Promise(setImmediate);
  expect(await billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  answer();
  expect(await purchase).toEqual(LIFETIME);
});
