import { VINS } from '../../../../e2e/support/standIn';
import { runningStandIn } from '../../test/runningStandIn';

const maker = runningStandIn();
const dataPath = (endpoints, vin = VINS.juniper) =>
  `/${vin}/vehicle_data?endpoints=${encodeURIComponent(endpoints)}`;

let tokens;
beforeEach(async () => {
  tokens = await maker.link();
});

test('lists the cars page by page', async () => {
  await maker.control.adjustAccount({ pageSize: 2 });

  const first = await maker.vehicles(tokens, '?per_page=100');
  const second = await maker.vehicles(tokens, '?page=2');

  expect(first.body).toMatchObject({
    response: [
      { vin: VINS.juniper, display_name: 'Juniper', state: 'online' },
      { vin: VINS.model3, state: 'asleep' },
    ],
    pagination: { previous: null, next: 2, pages: 2 },
  });
  expect(second.body).toMatchObject({
    response: [{ vin: VINS.oldModelS, display_name: '' }],
    pagination: { previous: 1, next: null },
  });
  await maker.vehicles(tokens, '?page=0').expect(400);
});

test('sends an id that a number cannot hold, and knows a car only by the exact one', async () => {
  const { text, body } = await maker.vehicles(tokens, `/${VINS.juniper}`);
  const { id: rounded, id_s: exact } = body.response;

  expect(text).toContain(`"id":${exact},`);
  await maker.vehicles(tokens, `/${exact}`).expect(200);
  await maker.vehicles(tokens, `/${rounded}`).expect(404);
});

test('answers 406 without the JSON content type', () =>
  maker.vehicles(tokens).unset('Content-Type').expect(406));

test('the wrong region names the right one', async () => {
  await maker.control.adjustAccount({ region: 'eu' });

  const { body } = await maker.vehicles(tokens).expect(421);

  expect(body.error).toContain(`use base URL: ${maker.origin}/stand-in/eu,`);
  await maker.vehicles(tokens, '', { region: 'eu' }).expect(200);
});

test('sends only the sections asked for, and coordinates only with location_data', async () => {
  const plain = await maker.vehicles(tokens, dataPath('drive_state'));
  const located = await maker.vehicles(
    tokens,
    dataPath('drive_state;location_data'),
  );

  expect(plain.body.response).not.toHaveProperty('charge_state');
  expect(plain.body.response.drive_state).not.toHaveProperty('latitude');
  expect(located.body.response.drive_state).toMatchObject({
    shift_state: null,
    latitude: 39.7047,
  });
});

test('location_data without its scope fails the whole call, and drive_state is left out', async () => {
  const narrow = await maker.link({ shareLocation: false });

  const refused = await maker
    .vehicles(narrow, dataPath('charge_state;location_data'))
    .expect(403);
  const { body } = await maker
    .vehicles(narrow, dataPath('charge_state;drive_state'))
    .expect(200);

  expect(refused.body.error).toContain('vehicle_location');
  expect(body.response).toHaveProperty('charge_state');
  expect(body.response).not.toHaveProperty('drive_state');
});

test('a withdrawn location binds old and renewed tokens, until the next sign-in', async () => {
  const locate = pair => maker.vehicles(pair, dataPath('location_data'));
  await maker.control.withdrawLocation();

  await locate(tokens).expect(403);
  await locate((await maker.refresh(tokens)).body).expect(403);
  await locate(await maker.link()).expect(200);
});

test('a sleeping car answers 408 until a wake has had its time', async () => {
  const read = () =>
    maker.vehicles(tokens, dataPath('charge_state', VINS.model3));
  const car = maker.control.car(VINS.model3);
  await car.adjust({ wakeDelayS: 600 });

  await read().expect(408);
  await maker
    .vehicles(tokens, `/${VINS.model3}/wake_up`, { method: 'post' })
    .expect(200);
  await read().expect(408);
  await car.skip(600);
  await read().expect(200);
});
