import { View } from 'react-native';

import { useT } from '@/core/i18n';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** What can be done with a form that has come back after a kill. */
export interface Resumed {
  startOver: () => void;
  /** There while something that the user typed is held back by a newer change to the entry. */
  takeMine: (() => void) | undefined;
}

export function ResumedNotice({ message, startOver, takeMine }: Resumed & { message: string }) {
  const t = useT();
  return (
    <View className="gap-2 rounded-control bg-soft p-3">
      <Notice message={message} />
      {takeMine && (
        <>
          <Notice tone="warning" message={t('input.overtaken')} />
          <Button kind="outline" label={t('input.takeMine')} onPress={takeMine} />
        </>
      )}
      <Button kind="outline" label={t('input.startOver')} onPress={startOver} />
    </View>
  );
}
