import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { inputBox } from '@/components/form/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';

import { Keypad } from './Keypad';
import { KeypadLayout } from './KeypadLayout';

interface Props {
  title: string;
  /** Stands in the field until the first key replaces it. */
  initial: string;
  maxLength: number;
  /** Why this label cannot be taken. */
  problemOf?: (label: string) => string | undefined;
  onDone: (label: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A short label, such as 12-34, typed in gloves. The phone's own keyboard is there for letters. */
export function LabelSheet(props: Props) {
  const { title, initial, maxLength, problemOf, onDone, onClose, children } = props;
  const t = useT();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string>();
  const [letters, setLetters] = useState(false);
  const [tried, setTried] = useState<string>();
  const label = typed ?? initial;
  const problem = tried === label ? problemOf?.(label.trim()) : undefined;
  const done = () => (problemOf?.(label.trim()) ? setTried(label) : onDone(label.trim()));
  useEffect(() => field.current?.focus(), [letters]);

  return (
    <Sheet title={title} onClose={onClose}>
      <KeypadLayout
        display={
          <View className="gap-1">
            <Notice tone="danger" message={problem} />
            <View className={inputBox(problem)}>
              <TextInput
                // A phone reads `inputMode` only as a field takes the focus.
                key={String(letters)}
                ref={field}
                aria-label={title}
                value={label}
                onChangeText={setTyped}
                onSubmitEditing={done}
                maxLength={maxLength}
                selectTextOnFocus={typed === undefined}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                inputMode={letters ? 'text' : 'none'}
                maxFontSizeMultiplier={1}
                className="h-[54px] min-w-0 flex-1 p-0 font-strong text-[36px] text-ink web:outline-none"
              />
              <Chip
                role="checkbox"
                label={t('finds.letters')}
                selected={letters}
                onPress={() => setLetters(!letters)}
              />
            </View>
          </View>
        }
        keypad={
          !letters && (
            <Keypad
              corner="-"
              onKey={(key) => setTyped((sofar = '') => (sofar + key).slice(0, maxLength))}
              onErase={() => setTyped((sofar = initial) => sofar.slice(0, -1))}
            />
          )
        }
        buttons={<Button className="grow" label={t('common.done')} onPress={done} />}
      >
        {children}
      </KeypadLayout>
    </Sheet>
  );
}
