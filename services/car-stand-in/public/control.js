import { showCars } from './carCards.js';
import { showLog } from './logTable.js';

const POLL_MS = 1000;
const NOTICE_MS = 6000;

const byId = id => document.getElementById(id);
let noticeTimer;

function say(text) {
  byId('notice').textContent = text;
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => byId('notice').replaceChildren(), NOTICE_MS);
}

async function send(method, path, body) {
  const reply = await fetch(`control/${path}`, { method, body });
  if (!reply.ok) {
    throw new Error((await reply.json()).message);
  }
  return reply;
}

const read = async path => (await send('GET', path)).json();

async function refresh() {
  const [cars, rows] = await Promise.all([read('cars'), read('log')]);
  showCars(cars);
  showLog(rows, cars);
}

async function poll() {
  byId('stopped').hidden = await refresh().then(
    () => true,
    () => false,
  );
  setTimeout(poll, POLL_MS);
}

async function report(sending, done = '') {
  try {
    await sending;
    say(done);
    await refresh();
  } catch (error) {
    say(error.message);
  }
}

document.addEventListener('click', ({ target }) => {
  const { act, set, send: call, done } = target.dataset;
  const car = `cars/${encodeURIComponent(target.closest('[data-vin]')?.dataset.vin)}`;
  if (act) {
    report(send('POST', `${car}/${act}`, target.value));
  } else if (set) {
    report(send('PATCH', car, set));
  } else if (call) {
    report(send(...call.split(' ')), done);
  }
});

byId('fault').addEventListener('submit', event => {
  event.preventDefault();
  const kind = byId('kind').value;
  const status = Number(byId('status').value);
  const once = event.submitter.name === 'once';
  report(
    send('POST', 'faults', JSON.stringify({ kind, status, once })),
    `${once ? 'The next' : 'Every'} ${kind} call answers ${status}.`,
  );
});

byId('recording').addEventListener('change', async ({ target }) => {
  const [file] = target.files;
  await report(send('POST', 'recordings', file), `Serving ${file.name}.`);
  target.value = '';
});

poll();
