export { ActivityRow } from './ActivityRow';
export { useActivityTypes, type TypeInfo } from './useActivityTypes';
