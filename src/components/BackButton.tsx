import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  kind: 'back' | 'close';
  /** Defaults to the navigator's `goBack`. */
  onPress?: () => void;
  floating?: boolean;
}

export function BackButton({ kind, onPress, floating = false }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(`common.${kind}`)}
      variant={floating ? 'floating' : 'plain'}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
