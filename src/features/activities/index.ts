export { ActivityRow } from './ActivityRow';
export { useActivityLook } from './useActivityLook';
export { useActivityTypes } from './useActivityTypes';
