import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

const ON_WEB = Platform.OS === 'web';

/**
 * Props that focus an input when it appears. With `autoFocus`, react-native-web's own mount effect
 * would move the caret back before a key that was pressed at once, turning 12 into 21.
 */
export function useAutoFocus(wanted = true) {
  const ref = useRef<TextInput>(null);
  const wantedAtFirst = useRef(wanted);
  useEffect(() => {
    if (ON_WEB && wantedAtFirst.current) ref.current?.focus();
  }, []);
  return { ref, autoFocus: wanted && !ON_WEB };
}
