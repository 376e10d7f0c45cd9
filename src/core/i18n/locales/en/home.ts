export const home = {
  thisSeason: 'This season · {{season}}',
  latest: 'Latest',
  empty: 'Nothing logged yet. Your finds and the farm’s work will show here.',
  addHarvest: '+ Harvest',
  addActivity: '+ Activity',
  charts: 'Charts',
} as const;
