import fc from 'fast-check';
import { createPlayback, TICK_MS } from './playback';
import { timelineOf } from './timeline';

const DURATION_S = 20;

/** A decoder that takes `delayTicks` to load or seek, and then plays at `pace`. */
function simulatedPlayer({ pace = 1, delayTicks = 0, firstFrameS = 0 }) {
  const player = {
    atS: firstFrameS,
    running: false,
    busyTicks: delayTicks,
    setRunning: running => (player.running = running),
    position: async () => (player.busyTicks > 0 ? null : player.atS),
    seek(seconds) {
      player.atS = Math.max(seconds, firstFrameS);
      player.busyTicks = delayTicks;
    },
    tick() {
      player.busyTicks -= 1;
      if (player.running && player.busyTicks < 0) {
        player.atS = Math.min(player.atS + (pace * TICK_MS) / 1000, DURATION_S);
      }
    },
  };
  return player;
}

function watch(decoders) {
  const playback = createPlayback(
    timelineOf(
      [{ startMs: 0, clips: { front: { durationS: DURATION_S } } }],
      null,
    ),
  );
  const players = decoders.map(simulatedPlayer);
  const dropped = [];
  players.forEach((player, index) => {
    const leave = playback.join({
      player,
      durationS: DURATION_S,
      onStall() {
        dropped.push(index);
        leave();
      },
    });
  });
  const positions = () => players.map(player => player.atS);

  /** Resolves to the widest gap that opened between the angles. */
  async function runFor(seconds) {
    let widestS = 0;
    for (let ms = 0; ms < seconds * 1000; ms += TICK_MS) {
      await playback.tick();
      players.forEach(player => player.tick());
      widestS = Math.max(
        widestS,
        Math.max(...positions()) - Math.min(...positions()),
      );
    }
    return widestS;
  }
  return { playback, positions, dropped, runFor };
}

test('uneven decoders stay within 0.3 s of each other up to double speed, and reach the end', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          pace: fc.integer({ min: 5, max: 20 }).map(tenths => tenths / 10),
          delayTicks: fc.nat(50),
        }),
        { minLength: 4, maxLength: 4 },
      ),
      async decoders => {
        const { playback, dropped, runFor } = watch(decoders);
        expect(await runFor(45)).toBeLessThan(0.3);
        expect(playback.current()).toMatchObject({
          status: 'ended',
          positionS: DURATION_S,
        });
        expect(dropped).toEqual([]);
      },
    ),
    { seed: 6, numRuns: 25 },
  ));

test('dragging while paused leaves every angle at the last position', async () => {
  const { playback, positions, runFor } = watch([{}, { delayTicks: 9 }]);
  await runFor(1);
  playback.pause();
  for (const positionS of [4, 99, 15, 7]) {
    playback.seek(positionS);
    await runFor(0.1);
  }
  await runFor(2);

  expect(positions()).toEqual([7, 7]);
  expect(playback.current()).toMatchObject({ status: 'paused', positionS: 7 });
});

test.each([
  ['freezes', { pace: 0 }],
  ['never loads', { delayTicks: Infinity }],
])('an angle that %s is given up, and the rest play on', async (_, decoder) => {
  const { playback, dropped, runFor } = watch([{}, decoder, {}]);
  await runFor(15);

  expect(dropped).toEqual([1]);
  expect(playback.current().positionS).toBeGreaterThan(4);
});

test('a clip that begins after zero joins in when its time comes', async () => {
  const { positions, dropped, runFor } = watch([{}, { firstFrameS: 5 }]);
  await runFor(6);

  expect(await runFor(6)).toBeLessThan(0.3);
  expect(positions()[1]).toBeGreaterThan(11);
  expect(dropped).toEqual([]);
});

test('play at the end starts again', async () => {
  const { playback, positions, runFor } = watch([{}]);
  await runFor(DURATION_S + 1);
  playback.play();
  await runFor(2);

  expect(positions()[0]).toBeCloseTo(2, 0);
});
