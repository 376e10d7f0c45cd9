import type { Translation } from '../../translation';

export const accounting: Translation['accounting'] = {
  title: 'Contabilidad',
  empty: 'No hay ingresos ni gastos esta campaña.',
  add: 'Añadir movimiento',
  edit: 'Editar movimiento',
  deleteTitle: '¿Eliminar este movimiento?',
  income: 'Ingresos',
  expenses: 'Gastos',
  balance: 'Saldo',
  kinds: { income: 'Ingreso', expense: 'Gasto' },
  category: 'Categoría',
  amount: 'Importe',
  description: 'Descripción',
  linked: 'Cosechas vinculadas',
  showFinds: 'Mostrar las trufas: {{day}}',
  hideFinds: 'Ocultar las trufas: {{day}}',
  noFinds: 'No hay trufas anotadas hasta esta fecha.',
  tooManyFinds: 'Un movimiento puede vincular como máximo {{max, number}} trufas.',
};
