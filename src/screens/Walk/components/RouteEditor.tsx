import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RoutePoint, RouteRecord } from '@/api/generated';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatRow } from '@/components/StatRow';
import { useToast } from '@/components/ToastProvider';
import { colors } from '@/constants/colors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { routeRecords } from '@/sync/areas/walks';
import { calculatePathLengthM } from '@/utils/geo/geodesy';
import { createId } from '@/utils/ids';
import { formatDistance } from '@/utils/units';
import { estimateWalkingMinutes } from '@/utils/walks/estimates';
import { createRouteEditorState, getRoutePath, reduceRouteEditor } from '@/utils/walks/routeEditor';

import { MapPanel } from './MapPanel';
import { RouteEditorMap } from './RouteEditorMap';
import { RouteEditorTools } from './RouteEditorTools';
import { RouteNameSheet } from '../modals/RouteNameSheet';

interface RouteEditorProps {
  /** The route to edit, or undefined for a new one. */
  savedRoute?: RouteRecord;
  initialPath: readonly RoutePoint[];
}

export function RouteEditor({ savedRoute, initialPath }: RouteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { showToast } = useToast();
  const { unitSystem } = useProfile();
  const { records, services } = useMember();
  const navigation = useRootNavigation();
  const save = useSave();
  const [editor, dispatch] = useReducer(reduceRouteEditor, initialPath, createRouteEditorState);
  const [routeId] = useState(() => savedRoute?.id ?? createId());
  const [isNaming, setIsNaming] = useState(false);
  const guard = useDiscardGuard(editor.history.length > 0);
  const path = getRoutePath(editor);
  const distanceM = Math.round(calculatePathLengthM(path));

  function closeScreen(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  async function saveRoute(name: string): Promise<void> {
    setIsNaming(false);
    const createdAt = savedRoute?.createdAt ?? services.clock.now().toISOString();
    const route = { id: routeId, name, points: [...path], distanceM, createdAt };
    if (!(await save(records.save(routeRecords, route)))) return;
    showToast({ message: t('walks.builder.saved') });
    closeScreen();
  }

  async function deleteRoute(route: RouteRecord): Promise<void> {
    if (!(await save(records.remove(routeRecords, route.id)))) return;
    showToast({ message: t('walks.builder.deleted'), onUndo: () => save(records.save(routeRecords, route)) });
    closeScreen();
  }

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScreenHeader
        title={savedRoute?.name ?? t('walks.builder.newTitle')}
        action={
          savedRoute && (
            <IconButton
              icon={Trash}
              label={t('walks.builder.delete')}
              onPress={() => deleteRoute(savedRoute)}
            />
          )
        }
      />
      <RouteEditorMap editor={editor} dispatch={dispatch} />
      <MapPanel>
        <StatRow
          items={[
            { label: t('walks.stats.distance'), value: formatDistance(distanceM, unitSystem) },
            {
              label: t('walks.builder.estimatedTime'),
              value: t('walks.minutes', { minutes: estimateWalkingMinutes(distanceM) }),
            },
          ]}
        />
        <RouteEditorTools editor={editor} dispatch={dispatch} />
        <Button
          label={t('walks.builder.save')}
          disabled={distanceM === 0}
          onPress={() => setIsNaming(true)}
        />
      </MapPanel>
      <RouteNameSheet
        visible={isNaming}
        initialName={savedRoute?.name ?? ''}
        onSave={saveRoute}
        onClose={() => setIsNaming(false)}
      />
      <DiscardDialog {...guard.dialogProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
});
