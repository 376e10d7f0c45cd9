import { useState } from 'react';

import { OptionSheet } from '@/components/form/OptionSheet';
import { GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import { useSettings } from '@/stores/settings';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemeRow() {
  const t = useT();
  const theme = useSettings((settings) => settings.theme);
  const [open, setOpen] = useState(false);
  return (
    <>
      <GroupRow
        icon="sun-moon"
        label={t('more.theme')}
        value={t(`more.themes.${theme}`)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('more.theme')}
          options={THEMES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
          chosen={[theme]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            useSettings.setState({ theme: picked });
          }}
        />
      )}
    </>
  );
}
