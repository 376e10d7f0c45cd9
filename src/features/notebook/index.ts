export { useEveryDay, useVocabulary } from './useNotebook';
