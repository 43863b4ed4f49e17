const dark = {
  land: '#111217',
  builtUp: '#1f2130',
  water: '#0a1626',
  coast: '#2b3850',
  grid: 'rgba(255, 255, 255, 0.04)',
  road: '#2a2c38',
  town: '#d5d8e0',
  district: '#969cab',
  ring: '#4a4e6e',
};

const light = {
  land: '#f1f3ee',
  builtUp: '#e2e1ec',
  water: '#cddff4',
  coast: '#a9bfdc',
  grid: 'rgba(17, 24, 39, 0.05)',
  road: '#ffffff',
  town: '#1f2937',
  district: '#535b69',
  ring: '#a9addb',
};

export const mapColors = (theme) => (theme.dark ? dark : light);
