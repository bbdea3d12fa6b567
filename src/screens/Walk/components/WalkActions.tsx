import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { type WalkListItem, walkRecords } from '@/sync/areas/walks';

export function WalkActions({ walk }: { walk: WalkListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { records } = useMember();
  const save = useSave();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteWalk(): Promise<void> {
    setIsConfirmingDelete(false);
    if (await save(records.remove(walkRecords, walk.id))) navigation.goBack();
  }

  return (
    <>
      <SettingGroup>
        <SettingRow
          label={t('walks.summary.post')}
          icon={Users}
          onPress={() => navigation.navigate('Compose', { attachment: { type: 'walk', refId: walk.id } })}
        />
        {walk.mode === 'free' && (
          <SettingRow
            label={t('walks.summary.saveAsRoute')}
            icon={Route}
            onPress={() => navigation.navigate('RouteBuilder', { walkId: walk.id })}
          />
        )}
        <SettingRow
          label={t('walks.summary.delete')}
          icon={Trash}
          destructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </SettingGroup>
      <ConfirmDialog
        visible={isConfirmingDelete}
        title={t('walks.summary.deleteTitle')}
        message={t('walks.summary.deleteMessage')}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={deleteWalk}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
