export const charts = {
  title: 'Charts',
  empty: 'No harvests this season.',
  perWeek: 'Kg per week',
  perSeason: 'Kg per season',
  byPlot: 'By plot',
  byGrade: 'By grade',
  rain: 'Rainfall and harvest by month',
  millimetres: '{{value}} mm',
} as const;
