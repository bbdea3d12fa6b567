import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/constants/layout';
import type { RouteEditorAction, RouteEditorState } from '@/utils/walks/routeEditor';

interface RouteEditorToolsProps {
  editor: RouteEditorState;
  dispatch: Dispatch<RouteEditorAction>;
}

export function RouteEditorTools({ editor, dispatch }: RouteEditorToolsProps): ReactNode {
  const { t } = useTranslation();
  const hasSegment = editor.points.length > 1;
  const loopLabel = t(editor.isLoop ? 'walks.builder.openLoop' : 'walks.builder.closeLoop');
  const routeTools = [
    { type: 'undone', label: t('common.undo'), icon: Undo2, isEnabled: editor.history.length > 0 },
    { type: 'loopToggled', label: loopLabel, icon: RefreshCw, isEnabled: hasSegment },
  ] as const;
  const pointTools = [
    { type: 'pointInserted', label: t('walks.builder.insert'), icon: Plus, isEnabled: hasSegment },
    { type: 'pointDeleted', label: t('common.remove'), icon: Trash, isEnabled: true },
    { type: 'selectionCleared', label: t('common.done'), icon: Check, isEnabled: true },
  ] as const;

  return (
    <View style={styles.row}>
      {(editor.selectedIndex === null ? routeTools : pointTools).map(({ type, label, icon, isEnabled }) => (
        <Button
          key={type}
          label={label}
          icon={icon}
          variant="tonal"
          tone="neutral"
          size="small"
          disabled={!isEnabled}
          onPress={() => dispatch({ type })}
          style={styles.tool}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1 },
});
