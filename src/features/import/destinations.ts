import type { IconName } from '@/components/icons';
import type { Destination } from '@/domain/imports';

export const DESTINATION_ICONS: Record<Destination, IconName> = {
  plots: 'land-plot',
  harvests: 'truffle',
  activities: 'notebook-text',
  transactions: 'wallet',
  farm: 'archive',
};

/** Where what was imported can be seen. */
export const DESTINATION_PAGES = {
  plots: '/plots',
  harvests: '/charts',
  activities: '/log',
  transactions: '/accounting',
  farm: '/',
} as const satisfies Record<Destination, string>;
