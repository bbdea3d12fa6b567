import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { IconButton } from '@/components/IconButton';
import type { PictureSource } from '@/components/Picture';
import { spacing } from '@/constants/layout';

interface FeaturedActivityCardProps {
  image: PictureSource;
  eyebrow: string;
  title: string;
  action: { icon: LucideIcon; label: string; onPress: () => void };
  onOpenDetails: () => void;
}

/** Today's main card. Its button acts at once, and the rest of it opens the details. */
export function FeaturedActivityCard({
  action,
  onOpenDetails,
  ...cardProps
}: FeaturedActivityCardProps): ReactNode {
  const { t } = useTranslation();
  // A screen reader cannot enter an accessible parent, so it gets the details button instead.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpenDetails}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <FeaturedCard {...cardProps} action={<Button variant="onPrimary" {...action} />} />
      <IconButton
        variant="floating"
        size={36}
        icon={Info}
        label={t('today.plan.details')}
        onPress={onOpenDetails}
        style={styles.details}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  details: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
