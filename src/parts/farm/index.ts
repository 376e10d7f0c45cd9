export { Absent, Allowed } from './gates';
export { IncompleteNotice } from './IncompleteNotice';
export { PlotField } from './PlotField';
export { SeasonStepper, useSeason } from './SeasonStepper';
export { TabScreen } from './TabScreen';
export { useDayLabel } from './useDayLabel';
export { useDeleteWithUndo } from './useDeleteWithUndo';
export { useDoubts } from './useDoubts';
export { useKeptForm } from './useKeptForm';
