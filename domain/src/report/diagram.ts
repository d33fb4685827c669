import { toRadians } from '../angles.ts';
import type { Point } from '../geometry.ts';
import { markup } from '../html.ts';
import type { Panel } from '../panels.ts';
import type { Finding, PanelGroup } from './findings.ts';

const WIDTH = 660;
const HEIGHT = 286;
const CELL = 22;
const MIDDLE_ROW = 6;
/** Within 6° of straight ahead or behind, a finding is on neither side. */
const MIN_SIDEWAYS = 0.1;

/** Seen from above with the nose to the left, so the car's right side is at the top. In cells. */
const PLACES: Record<Panel, [column: number, row: number]> = {
  'Front bumper': [4, 6],
  Grille: [5, 7],
  Hood: [8, 6],
  Windshield: [11, 6],
  'Right front fender': [10, 2],
  'Right front door': [14, 2],
  'Right rear door': [18, 2],
  'Right rear quarter': [23, 2],
  'Rear bumper': [26, 6],
  'Trunk or tailgate': [24, 6],
  'Rear window': [21, 6],
  'Left rear quarter': [23, 10],
  'Left rear door': [18, 10],
  'Left front door': [14, 10],
  'Left front fender': [10, 10],
  Roof: [17, 6],
  Lights: [5, 4],
  Mirrors: [12, 1],
  'Wheels and tires': [8, 11],
  'Other exterior': [28, 11],
  Dashboard: [12, 6],
  'Steering wheel': [13, 8],
  'Center console': [14, 6],
  'Front seats': [15, 4],
  'Rear seats': [19, 7],
  'Door trim': [15, 9],
  Headliner: [17, 4],
  Carpet: [17, 8],
  'Other interior': [19, 5],
};

const HALF_CAR = markup`
  <rect x="142" y="42" width="72" height="22" rx="7" class="tire"/>
  <rect x="432" y="42" width="72" height="22" rx="7" class="tire"/>
  <path d="M258 52l8-19q9-3 13 2l-5 17" class="body"/>
  <path d="M88 143.4c0-34 5-58 18-72 14-15 42-21 74-21h290c40 0 72 5 86 18 12 12 16 42 16 75.4" class="body"/>
  <path d="M232 143.4c0-30 5-54 14-73l52 16c-5 17-7 36-7 57" class="glass"/>
  <path d="M440 143.4c0-20-2-39-5-55l52-10c7 18 10 40 10 65" class="glass"/>
  <path d="M262 63l44 15h50V61zM363 61v17h68l42-11c-30-5-70-6-110-6z" class="glass"/>
  <path d="M100 100c4-19 15-32 38-38-4 16-17 31-38 38zM563 98c-2-16-8-28-24-32 2 14 10 26 24 32z" class="glass"/>
  <path d="M104 143c0-14 1-25 3-34 40-17 88-30 139-39M250 50v13M360 50v11M428 50l8 13M487 78c26 6 50 15 68 28 1 11 2 24 2 37"/>`;

/** An interior finding lies on the side of its yaw, unless its panel's name says where it is. */
function cellOf(panel: Panel, yawDeg: number | null): [column: number, row: number] {
  const [column, row] = PLACES[panel];
  const rightward = Math.sin(toRadians(yawDeg ?? 0));
  if (Math.abs(rightward) < MIN_SIDEWAYS || /^(Left|Right|Center) /.test(panel)) return [column, row];
  return [column, MIDDLE_ROW - Math.sign(rightward) * Math.max(Math.abs(row - MIDDLE_ROW), 2)];
}

/** Each number takes the free cell nearest its panel, so that none hides another. */
function freePlaces() {
  const free: Point[] = [];
  for (let y = 0; y < HEIGHT / CELL; y++) for (let x = 3; x < WIDTH / CELL - 1; x++) free.push({ x, y });
  return (column: number, row: number): Point => {
    const distance = ({ x, y }: Point) => Math.hypot(x - column, (y - row) * 1.1);
    const { x, y } = free.sort((a, b) => distance(b) - distance(a)).pop() ?? { x: column, y: row };
    return { x: x * CELL, y: (y + 0.5) * CELL };
  };
}

export function carDiagram(groups: PanelGroup<Finding>[]) {
  const placeNear = freePlaces();
  const pins = groups.flatMap(({ panel, items }) =>
    items.map(({ hotspot, number }) => {
      const { x, y } = placeNear(...cellOf(panel, hotspot.yawDeg));
      return markup`<g class="pin ${hotspot.severity}"><circle cx="${x}" cy="${y}" r="10.5"/><text x="${x}" y="${y + 3.8}">${number}</text></g>`;
    }),
  );
  return markup`<svg class="diagram" viewBox="0 -14 ${WIDTH} ${HEIGHT + 28}" role="img" aria-label="The car from above, with each finding's number">
    <g class="car">${HALF_CAR}<g transform="translate(0 ${HEIGHT}) scale(1 -1)">${HALF_CAR}</g></g>
    <g class="side"><text x="28" y="147">FRONT</text><text x="642" y="147">REAR</text><text x="340" y="0">RIGHT SIDE</text><text x="340" y="294">LEFT SIDE</text></g>
    ${pins}
  </svg>`;
}
