const FORM_ROUTE = /(^|[/-])(new|edit|weigh|join)\b/;

/** Forms rise over the screen that opened them. Every screen draws its own header. */
export const stackOptions = ({ route }: { route: { name: string } }) =>
  ({
    headerShown: false,
    animation: FORM_ROUTE.test(route.name) ? 'slide_from_bottom' : 'default',
    animationDuration: 250,
  }) as const;
