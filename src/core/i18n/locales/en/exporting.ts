export const exporting = {
  title: 'Export',
  intro: 'Your notebook as a file to keep, print or pass on. It works without a connection.',
  subjects: {
    entries: {
      name: 'Finds and activities',
      detail: 'One row for each entry, without positions',
      file: 'notebook',
    },
    register: {
      name: 'Treatment register',
      detail: 'Product, dose, place and applicator',
      file: 'treatments',
    },
    report: {
      name: 'Season report',
      detail: 'Harvest, plots and water on one page',
      file: 'season',
    },
    accounts: {
      name: 'Accounts',
      detail: 'Income and expenses',
      file: 'accounts',
    },
    spoiled: {
      name: 'Rotten and unripe',
      detail: 'Dug, but not part of the harvest',
      file: 'spoiled',
    },
    positions: {
      name: 'Map of finds',
      detail: 'Exact positions, for a mapping program',
      file: 'finds',
    },
  },
  format: 'Format',
  formats: {
    xlsx: 'Excel (.xlsx)',
    csv: 'CSV',
    pdf: 'PDF',
    geojson: 'GeoJSON',
  },
  fileName: 'File name',
  holds: 'It holds',
  onlyFiltered: 'Only what the Log’s filters show',
  filtered: 'Filtered: {{filters}}',
  nothing: 'There is nothing to export for these dates.',
  tooMany: 'This format takes at most {{limit}} rows. Choose fewer dates, or another format.',
  positions:
    'This file holds exact positions. Anyone who gets it can walk to your producing trees.',
  create: 'Create the file',
  progress: 'Creating the file',
  created: 'Created {{name}}',
  failed: 'The file could not be created. Check that the device has free space, and try again.',
  dugBy: 'Dug by',
  details: 'Details',
  pricePerKg: 'Price per kg',
  issued: 'Created on {{day}}',
  register: {
    lacks: 'Missing',
    crop: 'Crop',
    incomplete_one: '{{count, number}} entry lacks a required field.',
    incomplete_other: '{{count, number}} entries lack a required field.',
    fromPlot: 'The parcel reference and the crop (host species) are filled in on the plot.',
    disclaimer:
      'The columns follow Regulation (EU) 2023/564. The app does not check that this register meets the law: your country may ask for more, such as EPPO crop codes or growth stages.',
  },
  report: {
    others_one: '{{count, number}} other',
    others_other: '{{count, number}} others',
  },
} as const;
