/** The cultivated truffles. A harvest stores the Latin name, or the grower's own words. */
export const SPECIES = {
  melanosporum: 'Tuber melanosporum',
  aestivum: 'Tuber aestivum',
  uncinatum: 'Tuber uncinatum',
  borchii: 'Tuber borchii',
  brumale: 'Tuber brumale',
  magnatum: 'Tuber magnatum',
  macrosporum: 'Tuber macrosporum',
} as const;

export type SpeciesKey = keyof typeof SPECIES;

export const SPECIES_KEYS = Object.keys(SPECIES) as SpeciesKey[];

export const speciesKeyOf = (species: string): SpeciesKey | undefined =>
  SPECIES_KEYS.find((key) => SPECIES[key] === species);
