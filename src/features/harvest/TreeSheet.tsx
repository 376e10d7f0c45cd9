import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Heading } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { nextTree } from '@/domain/trees';
import { useDays } from '@/stores/rows';

import { LabelSheet } from './LabelSheet';
import { nearbyTrees } from './nearbyTrees';
import type { FindForm } from './useFindForm';
import { listed } from './useFindWords';

/** Offers trees, and sets none by itself: a phone cannot tell apart two that stand 6 m apart. */
export function TreeSheet({ form, onClose }: { form: FindForm; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const days = [...useDays('harvests'), ...useDays('digs')];
  const { position, plotId, run, find } = form;
  // Worked out once, or the offers would change places under the finger as the GPS drifts.
  const [nearby] = useState(() =>
    position && (position.accuracyM ?? 0) <= LIMITS.warnAccuracyM
      ? nearbyTrees(days, plotId, position)
      : [],
  );
  const last = run.last?.find.tree || run.usual.tree;
  const alongTheRow = last
    ? ([
        ['same', last],
        ['next', nextTree(last)],
        ['previous', nextTree(last, -1)],
      ] as const)
    : [];

  function choose(tree: string) {
    form.send({ type: 'edit', details: { tree } });
    onClose();
  }

  return (
    <LabelSheet
      title={t('harvest.tree')}
      initial={find.tree}
      maxLength={LIMITS.name}
      onDone={choose}
      onClose={onClose}
    >
      <Notice message={!last && nearby.length === 0 && t('trees.hint')} />
      {nearby.length > 0 && <Heading>{t('trees.nearby')}</Heading>}
      <View className="flex-row flex-wrap gap-x-2">
        {nearby.map(({ tree, metres }) => (
          <Chip
            key={tree}
            icon="tree-deciduous"
            label={listed(tree, format.metres(metres))}
            onPress={() => choose(tree)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {alongTheRow.map(
          ([which, tree]) =>
            tree && (
              <Chip
                key={which}
                label={t(`trees.${which}`, { tree })}
                onPress={() => choose(tree)}
              />
            ),
        )}
      </View>
    </LabelSheet>
  );
}
