import { PHONE_RETURN } from '@/domain/account';

/** On Android a provider's answer also arrives as a link. The waiting sign-in takes it, not the router. */
export const routeForLink = ({ path }: { path: string }): string | null =>
  path.startsWith(`${PHONE_RETURN}?`) ? null : path;
