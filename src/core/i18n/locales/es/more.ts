import type { Translation } from '../../translation';

export const more: Translation['more'] = {
  farm: 'Finca',
  types: 'Tipos de labor propios',
  switchFarm: 'Cambiar de finca',
  display: 'Pantalla',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  system: 'Sistema',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  allSent: 'No hay cambios por enviar.',
  unsent_one:
    'Hay {{count, number}} cambio sin enviar. Se queda en este dispositivo hasta que vuelvas a iniciar sesión aquí.',
  unsent_many:
    'Hay {{count, number}} de cambios sin enviar. Se quedan en este dispositivo hasta que vuelvas a iniciar sesión aquí.',
  unsent_other:
    'Hay {{count, number}} cambios sin enviar. Se quedan en este dispositivo hasta que vuelvas a iniciar sesión aquí.',
};
