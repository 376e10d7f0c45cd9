export const activities = {
  builtIn: {
    irrigation: 'Irrigation',
    rainfall: 'Rainfall',
    planting: 'Planting',
    substrateNest: 'Substrate nests',
    pruning: 'Pruning',
    treatment: 'Treatment',
  },
  fields: {
    litres: 'Litres',
    minutes: 'Minutes',
    mm: 'Rain',
    treeCount: 'Trees',
    species: 'Species',
    count: 'Nests',
    product: 'Product',
    dose: 'Dose',
    unit: 'Unit',
    target: 'Target',
    authorisationNumber: 'Authorisation number',
    areaHa: 'Area treated',
  },
} as const;
