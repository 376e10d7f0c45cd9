import { useQuery } from '@tanstack/react-query';

import { useFarm } from './farm';
import { configQuery } from './queries';
import { useWorkspace } from './workspace';

/** Null when the operator has named no service. */
export const useTileSource = () => useQuery(configQuery(useWorkspace().api)).data?.tiles;

export const useImagery = () => useWorkspace().imageryOf(useFarm().id);
