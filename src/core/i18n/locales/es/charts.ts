import type { Translation } from '../../translation';

export const charts: Translation['charts'] = {
  title: 'Gráficos',
  perWeek: 'Kg por semana',
  perSeason: 'Kg por campaña',
  byPlot: 'Por parcela',
  byGrade: 'Por categoría',
  rain: 'Lluvia y cosecha por mes',
  total: 'Total de la campaña',
  weekOf: 'Semana del {{day}}',
  weekAxis: 'Inicio de la semana',
  bestWeek: 'Máximo: {{weight}} en la semana del {{day}}.',
  undated: '{{weight}} se anotaron para toda la campaña, y no figuran en ninguna semana ni mes.',
  harvestAxis: 'Cosecha (kg)',
  rainAxis: 'Lluvia (mm)',
  averaged: 'Si las parcelas midieron distinto un mismo día, se muestra su media.',
};
