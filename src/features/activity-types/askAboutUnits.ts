import { ask } from '@/components/Dialog';
import type { Translate } from '@/core/i18n';

import type { UnitChange } from './fieldInputs';

/** The keys of the fields whose unit is new rather than corrected, or null if the user backs out. */
export async function askAboutUnits(changes: readonly UnitChange[], t: Translate) {
  const newUnits: string[] = [];
  for (const { before, after } of changes) {
    const [was, is] = [`5 ${before.unit ?? ''}`.trim(), `5 ${after.unit ?? ''}`.trim()];
    const answer = await ask({
      title: t('types.unitChanged', { label: after.label }),
      message: t('types.unitQuestion', { was, is }),
      answers: [
        { label: t('types.unitCorrected'), value: 'correction' },
        { label: t('types.unitNew'), value: 'new' },
        { label: t('common.cancel'), value: undefined, kind: 'quiet' },
      ],
    });
    if (!answer) return null;
    if (answer === 'new') newUnits.push(after.key);
  }
  return newUnits;
}
