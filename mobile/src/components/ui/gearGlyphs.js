const circle = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Line drawings, on a 24-unit grid, of the gear that Ionicons has no picture for. */
export const gearGlyphs = {
  'gear-stroller': `M3 10h15v1a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5v-1a7 7 0 0 1 7-7v7M18 10V7.5a2 2 0 0 1 2-2h1.5M8 16l-.7 2.2M13 16l.7 2.2${circle(6.8, 19.8, 1.6)}${circle(14.2, 19.8, 1.6)}`,
  'gear-cot': 'M3 4v17M21 4v17M3 8h18M3 17h18M7.5 8v9M12 8v9M16.5 8v9',
  'gear-car-seat': `M8 3h8a2 2 0 0 1 2 2v8l2 2v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-4l2-2V5a2 2 0 0 1 2-2zM9.5 7l1.7 6M14.5 7l-1.7 6M12 16v5${circle(12, 14.5, 1.5)}`,
  'gear-high-chair':
    'M7 2.5V10a2 2 0 0 0 2 2h6v2.5h2.5M7 8h11M9.5 12L6 21.5M13.5 12l3.5 9.5M7.3 18h8.4',
  'gear-carrier': `${circle(12, 6.5, 2.8)}M7 11h10v4a5 5 0 0 1-10 0zM7 11L5 3M17 11l2-8M7.5 17.5L4 20M16.5 17.5L20 20`,
  'gear-bouncer': `M4 5c1 7 6 11 16 9.5M11 13.5L6 20h14M8 10.5c1-5 7-6.5 10-3M14 6v2${circle(14, 9.3, 1.2)}`,
  'gear-bath': `M2.5 12h19M4 12v2a5 5 0 0 0 5 5h6a5 5 0 0 0 5-5v-2M7.5 19l-1 2M16.5 19l1 2${circle(9, 8, 1.6)}${circle(14.5, 5.5, 2)}`,
  'gear-monitor': `M8 7h8a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2zM9 7V2.5M10 18h4${circle(12, 12.5, 2.4)}`,
  'gear-gate':
    'M3 3v18M21 3v18M3 8c6-3 12-3 18 0M3 18h18M7.5 6.3V18M12 5.8V18M16.5 6.3V18',
  'gear-bottle':
    'M7.5 7h9v3h-9zM9.5 7c0-2 1.3-1.8 1.3-3.3a1.2 1.2 0 0 1 2.4 0C13.2 5.2 14.5 5 14.5 7M8 10v9.5a2 2 0 0 0 2 2h4a2 2 0 0 0 2-2V10M8 14h3M8 17.5h3',
};
