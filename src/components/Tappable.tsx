import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { isBounce, type Tap } from './secondTap';

let lastTap: Tap | undefined;

function counts(event: Partial<GestureResponderEvent> | undefined, repeats: boolean): boolean {
  // A key or a screen reader presses at no spot, and on the web a key's event is the browser's own.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const tap = { time: event.timeStamp ?? 0, x, y, repeats };
  if (lastTap && isBounce(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: (() => unknown) | undefined;
  /** Takes every tap at full speed, as a keypad's key or a stepper's arrow must. */
  repeats?: boolean | undefined;
}

/** The app's only `Pressable`. It ignores a second tap on the spot of the first. */
export function Tappable({ onPress, repeats = false, ...props }: Props) {
  return <Pressable {...props} onPress={(event) => counts(event, repeats) && onPress?.()} />;
}
