export { ActivityRow } from './ActivityRow';
export { useActivityTypes } from './useActivityTypes';
