import { AccessibilityInfo } from 'react-native';

const FORM_ROUTE = /(^|[/-])(new|edit|scale|join)\b/;

let still = false;
const setStill = (reduced: boolean) => void (still = reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);

/** Forms rise over the screen that opened them. Every screen draws its own header. */
export const stackOptions = ({ route }: { route: { name: string } }) =>
  ({
    headerShown: false,
    animation: still ? 'none' : FORM_ROUTE.test(route.name) ? 'slide_from_bottom' : 'default',
    animationDuration: 250,
  }) as const;
