import { useState } from 'react';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { SPECIES, speciesKeyOf } from '@/domain/species';

import { useFindWords } from './useFindWords';

interface Props {
  value: string;
  error: string | undefined;
  onChange: (species: string) => void;
}

export function SpeciesField({ value, error, onChange }: Props) {
  const t = useT();
  const words = useFindWords();
  // Not derived, or the field would vanish when what is typed into it spells a listed name.
  const [listed, setListed] = useState(speciesKeyOf(value) !== undefined);
  return (
    <>
      <SelectField<string>
        label={t('harvest.species')}
        options={[
          ...Object.values(SPECIES).map((name) => ({
            value: name,
            label: words.species(name),
            detail: name,
          })),
          { value: '', label: t('harvest.otherSpecies') },
        ]}
        value={listed ? value : ''}
        onChange={(species) => {
          if (listed || species) onChange(species);
          setListed(species !== '');
        }}
      />
      {!listed && (
        <TextField
          label={t('harvest.speciesName')}
          autoFocus={value === ''}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
