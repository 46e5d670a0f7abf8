import request from 'supertest';
import { VINS } from '../../../../e2e/support/standIn';
import { runningStandIn } from '../../test/runningStandIn';

const maker = runningStandIn();

let tokens;
beforeEach(async () => {
  tokens = await maker.link();
});

const askState = (vin = VINS.juniper) => maker.vehicles(tokens, `/${vin}`);

test('logs every call of an app, and no token', async () => {
  await maker.vehicles(tokens);
  await askState();
  await maker.vehicles(tokens, `/${VINS.model3}/vehicle_data`);
  await maker.vehicles({}, `/${VINS.model3}/wake_up`, { method: 'post' });
  await maker.vehicles(tokens, `/${VINS.model3}/command/honk_horn`, {
    method: 'post',
  });
  await maker.control.cars();

  const log = await maker.control.log();

  expect(log.map(({ kind, vin, status }) => [kind, vin, status])).toEqual([
    ['authorize', null, 200],
    ['authorize', null, 302],
    ['token', null, 200],
    ['list', null, 200],
    ['state', VINS.juniper, 200],
    ['data', VINS.model3, 408],
    ['wake', VINS.model3, 401],
    ['unknown', null, 404],
  ]);
  expect(JSON.stringify(log)).not.toMatch(/eyJ|the-state/);
  await maker.control.clearLog();
  expect(await maker.control.kinds()).toEqual([]);
});

describe('faults', () => {
  test('one goes out once, with its status, body and headers', async () => {
    await maker.control.fail({
      kind: 'state',
      status: 429,
      body: 'Retry in 90 seconds',
      headers: { 'Retry-After': 90 },
      once: true,
    });

    await maker.vehicles(tokens).expect(200);
    await askState()
      .expect('Retry-After', '90')
      .expect(429, 'Retry in 90 seconds');
    await askState().expect(200);
  });

  test('the newest lasting one holds, for its car only, until cleared', async () => {
    await maker.control.fail({ kind: 'state', vin: VINS.juniper, status: 500 });
    await maker.control.fail({ kind: 'state', vin: VINS.juniper, status: 540 });

    await askState().expect(540);
    await askState().expect(540);
    await askState(VINS.model3).expect(200);
    await maker.control.clearFaults();
    await askState().expect(200);
  });

  test('a cut token call does not spend the refresh token', async () => {
    await maker.control.fail({ kind: 'token', drop: true, once: true });

    await expect(maker.refresh(tokens)).rejects.toThrow('socket hang up');
    await maker.refresh(tokens).expect(200);
  });

  test('a delay holds the reply back', async () => {
    await maker.control.fail({ kind: 'state', delayMs: 600_000 });

    await expect(askState().timeout(50)).rejects.toThrow('Timeout');
  });
});

describe('recordings', () => {
  const vin = '5YJXCAE40LF000777';
  const car = `"id":  26000000000000777, "vin": "${vin}"`;
  const data = `{ "response": {${car},\r\n "vehicle_state": {"vehicle_name": "Zoë", "odometer": 1.50}}}\n`;
  const readData = () => maker.vehicles(tokens, `/${vin}/vehicle_data`);

  test('a data reply becomes a car of its own, byte for byte, that still sleeps', async () => {
    expect(await maker.control.play(data)).toEqual({
      kind: 'data',
      vins: [vin],
    });

    expect((await readData()).text).toBe(data);
    expect((await maker.vehicles(tokens)).body.response[3]).toMatchObject({
      vin,
      display_name: 'Zoë',
    });
    await maker.control.car(vin).sleep();
    await readData().expect(408);
  });

  test('a list brings its cars in their states', async () => {
    const list = `{"response": [{${car}, "state": "asleep"}]}`;

    await maker.control.play(list);

    expect((await maker.vehicles(tokens)).text).toBe(list);
    expect((await askState(vin)).body.response.state).toBe('asleep');
    await maker.control.clearRecordings();
    expect((await maker.vehicles(tokens)).body.count).toBe(3);
  });

  test.each([
    ['', 'not JSON'],
    ['{"response":', 'not JSON'],
    ['{"error":"asleep"}', 'as a fault'],
    ['{"response":[null]}', 'no VIN'],
  ])('%j is refused', (text, message) =>
    expect(maker.control.play(text)).rejects.toThrow(message),
  );

  test('one over 1 MB is refused', () =>
    expect(maker.control.play(data.padEnd(1_100_000))).rejects.toThrow('413'));
});

test('a reset undoes everything, and can set the clock', async () => {
  await maker.control.car().sleep();
  await maker.control.fail({ kind: 'data', status: 500 });

  await maker.control.reset({ nowMs: Date.UTC(2021, 5) });

  expect(await maker.control.log()).toEqual([]);
  const { body } = await maker.vehicles(
    tokens,
    `/${VINS.juniper}/vehicle_data`,
  );
  expect(new Date(body.response.charge_state.timestamp).getUTCFullYear()).toBe(
    2021,
  );
});

test.each([
  [
    'sleepAfter should not exist',
    control => control.car().adjust({ sleepAfter: 5 }),
  ],
  ['socPct must not be', control => control.car().adjust({ socPct: 101 })],
  ['speedMph must', control => control.car().drive(null)],
  ['charger must be one of', control => control.car().charge('solar')],
  ['No car has this VIN', control => control.car('NOPE').sleep()],
  ['status must', control => control.fail({ kind: 'data' })],
  [
    'headers must',
    control =>
      control.fail({ kind: 'data', status: 500, headers: { A: 'b\nc' } }),
  ],
])('a bad order says "%s"', (message, order) =>
  expect(order(maker.control)).rejects.toThrow(message),
);

test.each([
  { Origin: 'https://example.com' },
  { Origin: 'null' },
  { Origin: 'http://example.com', Host: 'example.com' },
])('another website is turned away: %j', async headers => {
  const site = request.agent(maker.origin).set(headers);

  await site.post('/stand-in/control/account/revoke').expect(403);
  await site.post(`/stand-in/control/cars/${VINS.juniper}/drive`).expect(403);
  await site.get('/stand-in/control/log').expect(403);
  await site.post('/stand-in/oauth2/v3/authorize').expect(403);
  await askState().expect(200);
});
