import { useState } from 'react';

import { IconButton } from '@/components/Button';
import { OptionSheet } from '@/components/form/OptionSheet';
import { useT } from '@/core/i18n';

import { useActivityTypes } from './useActivityTypes';

export function useTypeOptions() {
  return [...useActivityTypes().values()]
    .filter(({ offered }) => offered)
    .map(({ id, name }) => ({ value: id, label: name }));
}

interface Props {
  typeId: string;
  onChange: (typeId: string) => void;
}

export function ChangeTypeButton({ typeId, onChange }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const options = useTypeOptions();
  const label = t('activities.changeType');
  return (
    <>
      <IconButton icon="arrow-left-right" label={label} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          chosen={[typeId]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
