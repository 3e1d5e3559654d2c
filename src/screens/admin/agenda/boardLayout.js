import { assignLanes } from '../../../domain/agenda.js';
import { HOUR_MS } from '../../../utils/dates.js';

export const NAME_COLUMN_WIDTH = 216;
export const HEADER_HEIGHT = 40;
const BLOCK_GAP = 4;
const ROW_PADDING = 9;

const BASE_BLOCK_HEIGHT = 46;
const MIN_HOUR_WIDTH = 88;
// A block narrower than `min` widens to `target` if the time after it is free, to show its name.
const LEGIBLE_WIDTH = { min: 84, target: 100 };
const MIN_BLOCK_WIDTH = 12;

/** Returns the scale of the time `axis`. The track is wider than a narrow board, which scrolls. */
export function createTimeScale(axis, boardWidth, fontScale) {
  const textScale = Math.max(fontScale, 1);
  const hourCount = (axis.end - axis.start) / HOUR_MS;
  const hourWidth = Math.max(
    (boardWidth - NAME_COLUMN_WIDTH) / hourCount,
    MIN_HOUR_WIDTH * textScale,
  );
  return {
    axis,
    hourWidth,
    trackWidth: hourWidth * hourCount,
    blockHeight: Math.round(BASE_BLOCK_HEIGHT * textScale),
    hours: Array.from({ length: Math.ceil(hourCount) }, (_, index) => axis.start + index * HOUR_MS),
    toX: (time) => ((time - axis.start) / HOUR_MS) * hourWidth,
    toDurationMs: (width) => (width / hourWidth) * HOUR_MS,
  };
}

/** Returns one row per person, with its entries in lanes and its `offset` and `height`. */
export function createRows(people, blockHeight) {
  let offset = 0;
  return people.map((person) => {
    const { entries, laneCount } = assignLanes(person.entries);
    const height = laneCount * (blockHeight + BLOCK_GAP) - BLOCK_GAP + 2 * ROW_PADDING;
    const row = { id: person.id, person, entries, offset, height };
    offset += height;
    return row;
  });
}

/** Returns the row at the vertical offset `y`, or the nearest one. */
export function findRowAt(rows, y) {
  return rows.find((row) => y < row.offset + row.height) ?? rows[rows.length - 1];
}

/** Returns an entry's rectangle in its row's track, and the `durationWidth` that its time takes. */
export function getBlockFrame({ start, end, laneIndex = 0, nextStart = Infinity }, scale) {
  const left = Math.max(scale.toX(start), 0);
  const getWidthUntil = (time) => scale.toX(Math.min(time, scale.axis.end)) - left - 2;
  const durationWidth = Math.max(getWidthUntil(end), MIN_BLOCK_WIDTH);
  const legibleWidth = Math.min(LEGIBLE_WIDTH.target, getWidthUntil(nextStart));
  return {
    left: left + 1,
    top: ROW_PADDING + laneIndex * (scale.blockHeight + BLOCK_GAP),
    width:
      durationWidth < LEGIBLE_WIDTH.min ? Math.max(durationWidth, legibleWidth) : durationWidth,
    height: scale.blockHeight,
    durationWidth,
  };
}
