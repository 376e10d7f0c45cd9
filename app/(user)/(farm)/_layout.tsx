export { FarmLayout as default } from '@/features/shell/FarmLayout';

// A screen opened by its link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
