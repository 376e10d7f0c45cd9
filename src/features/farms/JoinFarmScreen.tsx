import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import type { Farm } from '@/domain/farm';
import { useWorkspace } from '@/stores/workspace';

import { useEnterFarm } from './useEnterFarm';

export function JoinFarmScreen() {
  const t = useT();
  const { api } = useWorkspace();
  const { adopt, openHome } = useEnterFarm();
  const [code, setCode] = useState('');
  return (
    <FormScreen
      title={t('farms.accept')}
      saveLabel={t('farms.accept')}
      changed={code !== ''}
      onSave={async () => adopt(await api<Farm>('POST', '/invites/accept', { code }))}
      afterSave={openHome}
    >
      <TextField
        label={t('farms.inviteCode')}
        hint={t('farms.inviteHint')}
        value={code}
        onChange={setCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        submits
      />
    </FormScreen>
  );
}
