import type { Translation } from '../../translation';

export const input: Translation['input'] = {
  atLeast: 'El mínimo es {{limit}}.',
  atMost: 'El máximo es {{limit}}.',
  tooLong: 'Caben {{limit}} caracteres como máximo, y hay {{length, number}}.',
  tooMany: 'Se admiten {{limit}} como máximo.',
  whichNumber: '¿Cuál de los dos?',
  resumed: 'Esto se quedó sin guardar.',
  startOver: 'Descartarlo y empezar de nuevo',
  overtaken:
    'Algo de lo que cambiaste aquí se ha modificado después. Se muestra la versión más reciente.',
  takeMine: 'Usar lo que escribí',
  unlikelyTitle: '¿Es correcto?',
  saveAnyway: 'Sí, guardar',
  correctIt: 'Corregir',
  longAgo: 'La fecha es {{day}}, hace más de {{years, number}} años.',
  farAhead: 'La fecha es {{day}}, que aún no ha llegado.',
  yearAhead: 'El año de plantación es {{year}}, que aún no ha llegado.',
  yearLongAgo: 'El año de plantación es {{year}}, hace más de {{years, number}} años.',
  noMatch: 'No hay resultados. Prueba con menos letras.',
};
