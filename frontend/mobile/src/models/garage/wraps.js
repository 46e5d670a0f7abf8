// `paint` runs from nose to tail. A `pattern` is drawn over it in `ink`.
export const WRAPS = [
  { id: 'forest', name: 'Forest', paint: ['#3C8A5E', '#245A3C'] },
  { id: 'crimson', name: 'Crimson', paint: ['#CE2B37', '#8E1420'] },
  { id: 'glacier', name: 'Glacier', paint: ['#B5DBEE', '#6FA9CC'] },
  { id: 'blossom', name: 'Blossom', paint: ['#F6C9D0', '#DE93A4'] },
  { id: 'stealth', name: 'Stealth', paint: ['#484D52', '#2A2D31'] },
  { id: 'sunset', name: 'Sunset', paint: ['#FFC24B', '#F0604D', '#7B3FA0'] },
  { id: 'aurora', name: 'Aurora', paint: ['#4FE0B0', '#3585D6', '#6C42C2'] },
  {
    id: 'racing',
    name: 'Racing',
    paint: ['#2760BE', '#173E86'],
    pattern: 'stripes',
    ink: '#F7F7F2',
  },
  {
    id: 'carbon',
    name: 'Carbon',
    paint: ['#2B2E32', '#1B1D20'],
    pattern: 'weave',
    ink: '#565C64',
  },
  {
    id: 'honeycomb',
    name: 'Honeycomb',
    paint: ['#F8CB45', '#E39B1B'],
    pattern: 'hexagons',
    ink: '#8A5A08',
  },
  {
    id: 'dune',
    name: 'Dune',
    paint: ['#E6D3AE', '#CDB080'],
    pattern: 'waves',
    ink: '#96743F',
  },
];

export const wrapById = id => WRAPS.find(wrap => wrap.id === id) ?? null;

/** The wrap to draw, or null for none. A lapsed plan hides the choice without forgetting it. */
export const shownWrap = (vehicle, allowance) =>
  allowance.wraps ? wrapById(vehicle.wrapId) : null;
