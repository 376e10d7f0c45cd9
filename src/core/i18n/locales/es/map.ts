import type { Translation } from '../../translation';

export const map: Translation['map'] = {
  canvas: 'Mapa de la finca',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  myPosition: 'Mi posición',
  youAreHere: 'Estás aquí',
  refit: 'Volver a la finca',
  empty: 'Aquí verás las parcelas y las trufas que tengan posición.',
  sparse: 'Pocas',
  dense: 'Muchas',
  searching: 'Buscando tu posición…',
  denied: 'La ubicación está desactivada. Permítela en los ajustes para ver dónde estás.',
  dropPin: 'Marcar un punto',
  tapSpot: 'Toca el mapa donde salió la trufa.',
  useSpot: 'Usar este punto',
  spot: 'Dónde salió',
  layers: { plots: 'Parcelas', hoses: 'Mangueras', harvests: 'Trufas', heat: 'Densidad' },
  pins_one: '{{count, number}} trufa en el mapa',
  pins_many: '{{count, number}} de trufas en el mapa',
  pins_other: '{{count, number}} trufas en el mapa',
};
