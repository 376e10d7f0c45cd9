export const home = {
  thisSeason: 'This season · {{season}}',
  latest: 'Latest',
  empty: 'Nothing logged yet. Your finds and the farm’s work will show here.',
} as const;
