import { Group } from '@/components/Group';
import { useT } from '@/core/i18n';
import { LANGUAGE_NAMES } from '@/core/i18n/languages';
import { LANGUAGES } from '@/domain/account';
import { useSettings } from '@/stores/settings';

import { SettingRow } from './SettingRow';

const THEMES = ['light', 'dark'] as const;

export function DisplayGroup() {
  const t = useT();
  const settings = useSettings();
  return (
    <Group caption={t('more.display')}>
      <SettingRow
        icon="languages"
        label={t('more.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={(language) => useSettings.setState({ language })}
      />
      <SettingRow
        icon="sun-moon"
        label={t('more.theme')}
        options={THEMES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => useSettings.setState({ theme })}
      />
    </Group>
  );
}
