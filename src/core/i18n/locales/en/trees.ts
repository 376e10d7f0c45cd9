export const trees = {
  named: 'Tree {{tree}}',
  hint: 'Type the row and the place in it, such as 12-34.',
  nearby: 'Trees with finds near here',
  same: 'Same tree: {{tree}}',
  next: 'Next tree: {{tree}}',
  previous: 'Previous: {{tree}}',
  empty: 'Nothing is logged at this tree. Give a find or an activity its label.',
} as const;
