import { clock } from '@/device/clock';
import { loadLampModel } from '@/device/lampModel';
import { symbolIn } from '@/models/lamps/modelInput';
import {
  agreedVerdict,
  NOTHING_SEEN,
  PATIENCE_FRAMES,
  verdictOf,
} from '@/models/lamps/verdict';

const FRAME_GAP_MS = 120;

let loading = null;

function lampModel() {
  loading ??= loadLampModel().catch(error => {
    loading = null;
    throw error;
  });
  return loading;
}

/** `{lampId, confidence}` for a `{width, height, data}` picture in RGBA. `lampId` is null for "Not sure". */
export async function classifyLamp(picture) {
  const score = await lampModel();
  const symbol = symbolIn(picture);
  return symbol
    ? verdictOf(await score(symbol.input), symbol.colors)
    : NOTHING_SEEN;
}

/**
 * Classifies frames until a few in a row agree and resolves to their verdict, or to null once `signal` aborts.
 * It calls `onUnsure(lookalikeIds)` when that takes long, and keeps looking. No frame is kept.
 */
export async function scanForLamp(takeFrame, { signal, onUnsure }) {
  let verdicts = [];
  while (!signal.aborted) {
    const agreed = agreedVerdict(verdicts);
    if (agreed) {
      return agreed;
    }
    if (verdicts.length === PATIENCE_FRAMES) {
      onUnsure(
        verdicts.findLast(({ lookalikeIds }) => lookalikeIds.length > 0)
          ?.lookalikeIds ?? [],
      );
    }
    verdicts = [...verdicts, await classifyLamp(await takeFrame())].slice(
      -PATIENCE_FRAMES,
    );
    await clock.sleep(FRAME_GAP_MS);
  }
  return null;
}
