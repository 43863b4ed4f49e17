const dark = {
  land: '#111217',
  builtUp: '#262942',
  water: '#0b1d33',
  coast: '#2b3850',
  grid: 'rgba(255, 255, 255, 0.04)',
  road: '#2a2c38',
  town: '#d5d8e0',
  district: '#a3a9b8',
  ring: '#5a5f85',
};

const light = {
  land: '#f1f3ee',
  builtUp: '#d9d8ec',
  water: '#cddff4',
  coast: '#a9bfdc',
  grid: 'rgba(17, 24, 39, 0.05)',
  road: '#ffffff',
  town: '#1f2937',
  district: '#4b5362',
  ring: '#9297d0',
};

export const mapColors = (theme) => (theme.dark ? dark : light);
