import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { useEveryDay, useVocabulary } from '@/features/notebook';
import { readAsset } from '@/services/files';
import { useFarm, useToday } from '@/stores/farm';
import { useFarmStatus, useRows } from '@/stores/rows';
import { useWording } from '@/stores/useWording';

import type { Source } from './plan';

const loadFonts = async () => ({
  regular: await readAsset(Inter_400Regular),
  strong: await readAsset(Inter_600SemiBold),
});

export const useSource = (): Source => ({
  farm: useFarm(),
  today: useToday(),
  vocabulary: useVocabulary(),
  wording: useWording(),
  everyDay: useEveryDay(),
  transactions: useRows('transactions'),
  isComplete: useFarmStatus() === 'complete',
  loadFonts,
});
