import { View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

import { MODES, type NotebookView } from './useNotebookView';

type Mode = NotebookView['mode'];

export function ModeSwitch({ mode, onChange }: { mode: Mode; onChange: (mode: Mode) => void }) {
  const t = useT();
  return (
    <View
      role="radiogroup"
      aria-label={t('notebook.modes.label')}
      className="flex-row flex-wrap px-4"
    >
      {MODES.map((one) => (
        <Tappable
          key={one}
          role="radio"
          aria-checked={one === mode}
          onPress={() => onChange(one)}
          className={`min-h-12 grow items-center justify-center border-b-2 px-3 active:bg-soft ${one === mode ? 'border-brand' : 'border-transparent'}`}
        >
          <Text variant="label" tone={one === mode ? 'brand' : 'muted'}>
            {t(`notebook.modes.${one}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
