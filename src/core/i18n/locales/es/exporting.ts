import type { Translation } from '../../translation';

export const exporting: Translation['exporting'] = {
  title: 'Exportar',
  intro: 'Tu cuaderno en un archivo para guardar, imprimir o enviar. Funciona sin conexión.',
  subjects: {
    entries: {
      name: 'Trufas y labores',
      detail: 'Una fila por apunte, sin posiciones',
      file: 'cuaderno',
    },
    register: {
      name: 'Registro de tratamientos',
      detail: 'Producto, dosis, lugar y aplicador',
      file: 'tratamientos',
    },
    report: {
      name: 'Informe de campaña',
      detail: 'Cosecha, parcelas y agua en una página',
      file: 'campaña',
    },
    accounts: {
      name: 'Cuentas',
      detail: 'Ingresos y gastos',
      file: 'cuentas',
    },
    spoiled: {
      name: 'Podridas e inmaduras',
      detail: 'Sacadas, pero fuera de la cosecha',
      file: 'descartes',
    },
    positions: {
      name: 'Mapa de trufas',
      detail: 'Posiciones exactas, para un programa de mapas',
      file: 'trufas',
    },
  },
  format: 'Formato',
  formats: {
    xlsx: 'Excel (.xlsx)',
    csv: 'CSV',
    pdf: 'PDF',
    geojson: 'GeoJSON',
  },
  fileName: 'Nombre del archivo',
  holds: 'Contiene',
  onlyFiltered: 'Solo lo que muestran los filtros del diario',
  filtered: 'Con filtros: {{filters}}',
  nothing: 'No hay nada que exportar en estas fechas.',
  tooMany: 'Este formato admite como máximo {{limit}} filas. Elige menos fechas u otro formato.',
  positions:
    'Este archivo contiene posiciones exactas. Quien lo tenga puede llegar a tus árboles productores.',
  create: 'Crear el archivo',
  progress: 'Creando el archivo',
  created: 'Creado: {{name}}',
  failed:
    'No se ha podido crear el archivo. Comprueba que el dispositivo tiene espacio libre e inténtalo de nuevo.',
  dugBy: 'La sacó',
  details: 'Detalles',
  pricePerKg: 'Precio por kg',
  issued: 'Creado el {{day}}',
  register: {
    lacks: 'Falta',
    crop: 'Cultivo',
    incomplete_one: 'A {{count, number}} apunte le falta un dato obligatorio.',
    incomplete_many: 'A {{count, number}} de apuntes les falta un dato obligatorio.',
    incomplete_other: 'A {{count, number}} apuntes les falta un dato obligatorio.',
    fromPlot: 'La referencia y el cultivo (especie huésped) se rellenan en la parcela.',
    disclaimer:
      'Las columnas siguen el Reglamento (UE) 2023/564. La aplicación no comprueba que este registro cumpla la ley: tu país puede pedir más, como los códigos EPPO del cultivo o el estado fenológico.',
  },
  report: {
    others_one: '{{count, number}} más',
    others_many: '{{count, number}} más',
    others_other: '{{count, number}} más',
  },
};
