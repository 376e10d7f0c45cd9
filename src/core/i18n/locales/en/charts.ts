export const charts = {
  title: 'Charts',
  empty: 'No harvests this season.',
  perWeek: 'Kg per week',
  perSeason: 'Kg per season',
  byPlot: 'By plot',
  byGrade: 'By grade',
  rain: 'Rainfall and harvest by month',
  weekOf: 'Week of {{day}}',
  millimetres: '{{value}} mm',
} as const;
