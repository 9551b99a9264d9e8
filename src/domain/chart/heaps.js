import { stabilityOf, stabilityValue } from '../flight';
import { extent } from './axes';
import { readingOrder } from './stacks';

const ROWS = [
  [13, 15],
  [11, 12],
  [9, 10],
  [7, 8],
  [5, 6],
  [3, 4],
  [1, 2],
];
const HEAP_ROOM = 46;
const MOST_DOTS = 19;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// Each class is cut in two at this stability value, which goes to the left half.
const CUTS = { overstable: 3, stable: 0.5, understable: -1.5 };
const CLASSES = Object.keys(CUTS);

/** An even sample of `discs`, wound outward like the seeds of a sunflower. */
function dotsOf({ x, y, discs }, count) {
  const radius = count > 1 ? 3.8 : 5;
  return Array.from({ length: count }, (_, at) => {
    const reach = count > 1 ? radius * 1.05 * Math.sqrt(at + 0.5) : 0;
    return {
      x: x + reach * Math.cos(at * GOLDEN_ANGLE),
      y: y + reach * Math.sin(at * GOLDEN_ANGLE),
      radius,
      color: discs[Math.floor((at * discs.length) / count)].color,
    };
  });
}

/**
 * The chart of a large collection: a grid of thumb-sized cells, each with a heap of
 * dots that grows with its count. Its size is the same for any number of discs.
 */
export function heapChart(discs, { width, fontSize }) {
  const labelHeight = Math.ceil(fontSize * 1.25);
  const cell = { width: width / 6, height: HEAP_ROOM + labelHeight };
  const cells = new Map();
  for (const disc of discs) {
    const stability = stabilityOf(disc);
    const half = Number(stabilityValue(disc) < CUTS[stability]);
    const row = Math.max(0, 6 - Math.floor((disc.speed - 1) / 2));
    const key = row * 6 + CLASSES.indexOf(stability) * 2 + half;
    if (cells.has(key)) cells.get(key).push(disc);
    else cells.set(key, [disc]);
  }
  const [, largest] = extent(cells.values(), members => members.length);

  const stacks = [...cells].map(([key, members]) => {
    const left = (key % 6) * cell.width;
    const top = Math.floor(key / 6) * cell.height;
    const heap = {
      x: left + cell.width / 2,
      y: top + HEAP_ROOM / 2 + 2,
      discs: members,
    };
    const share = Math.ceil(MOST_DOTS * Math.sqrt(members.length / largest));
    return {
      ...heap,
      key,
      dots: dotsOf(heap, Math.min(members.length, share)),
      target: { left, top, ...cell },
    };
  });

  return {
    isHeaped: true,
    width,
    height: ROWS.length * cell.height,
    bands: CLASSES.map((stability, at) => ({
      stability,
      left: (at * width) / 3,
      width: width / 3,
    })),
    ticks: ROWS.map((speeds, at) => ({
      speeds,
      y: (at + 0.5) * cell.height,
      lineY: at * cell.height,
    })),
    stacks: stacks.sort(readingOrder),
    gapBoxes: [],
  };
}
