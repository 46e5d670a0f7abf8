/* eslint-disable no-bitwise */

const WINDOW_BYTES = 512;
// Enough for a box's header and, in `mvhd`, its duration.
const BOX_START_BYTES = 40;
const MOST_BOXES = 32;
const ENCRYPTION_MARK = 0x3c81b7f5;
const USUAL_DURATION_S = 60;

const uint64At = (view, at) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

const typeOf = box =>
  String.fromCharCode(...[4, 5, 6, 7].map(at => box.getUint8(at)));

const sizeOf = box =>
  box.getUint32(0) === 1 ? uint64At(box, 8) : box.getUint32(0);

const isEncrypted = start =>
  (start.getUint32(8) ^ start.getUint32(12)) === ENCRYPTION_MARK;

function durationIn(mvhd) {
  const seconds =
    mvhd.getUint8(8) === 1
      ? uint64At(mvhd, 32) / mvhd.getUint32(28)
      : mvhd.getUint32(24) / mvhd.getUint32(20);
  // A fragmented file states none.
  return seconds > 0 && seconds < Infinity ? seconds : USUAL_DURATION_S;
}

/** Each read of a USB drive is slow, so boxes that lie close together share one. */
function forwardReader(file) {
  let from = 0;
  let bytes = new Uint8Array(0);
  return async at => {
    if (at + BOX_START_BYTES > from + bytes.length) {
      from = at;
      bytes = await file.readBytes(
        at,
        Math.min(at + WINDOW_BYTES, file.sizeBytes),
      );
    }
    return new DataView(bytes.buffer, bytes.byteOffset + at - from);
  };
}

/**
 * `{durationS}` from an MP4 file's index, or `{fault}`: 'empty', 'encrypted' or 'damaged'.
 * A file that was cut off lacks its index or its pictures, or ends in the middle of either.
 */
export async function readClipHeader(file) {
  if (file.sizeBytes === 0) {
    return { fault: 'empty' };
  }
  const boxAt = forwardReader(file);
  const ends = {};
  let durationS = null;
  for (
    let at = 0, count = 0;
    at + BOX_START_BYTES <= file.sizeBytes && count < MOST_BOXES;
    count++
  ) {
    const box = await boxAt(at);
    if (at === 0 && isEncrypted(box)) {
      return { fault: 'encrypted' };
    }
    const type = typeOf(box);
    ends[type] = at + sizeOf(box);
    if (type === 'mvhd') {
      durationS = durationIn(box);
    }
    // Step into the index as far as its header, and over everything else.
    at = { moov: at + 8, mvhd: ends.moov }[type] ?? ends[type];
  }
  const isWhole =
    durationS !== null &&
    ends.moov <= file.sizeBytes &&
    ends.mdat <= file.sizeBytes;
  return isWhole ? { durationS } : { fault: 'damaged' };
}
