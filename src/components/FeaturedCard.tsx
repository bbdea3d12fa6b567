import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Picture, type PictureSource } from './Picture';

// A 4:3 still loses a little floor here, and never the coach's head.
const PICTURE_POSITION = { left: '50%', top: '20%' };

interface FeaturedCardProps {
  title: string;
  eyebrow?: string;
  description?: string;
  image?: PictureSource;
  badge?: string;
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function FeaturedCard({
  title,
  eyebrow,
  description,
  image,
  badge,
  action,
  children,
  testID,
}: FeaturedCardProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.card} testID={testID}>
      {image ? (
        <Picture image={image} fallbackIcon={ImageIcon} position={PICTURE_POSITION} style={styles.picture} />
      ) : null}
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={[styles.text, isTextLarge && styles.fullWidth]}>
            {eyebrow ? (
              <AppText variant="label" color="onPrimaryMuted">
                {eyebrow}
              </AppText>
            ) : null}
            <AppText variant="cardTitle" color="onPrimary" role="heading">
              {title}
            </AppText>
          </View>
          {badge ? <Badge label={badge} onPrimary /> : null}
          {action}
        </View>
        {description ? (
          <AppText variant="small" color="onPrimaryMuted" style={styles.description}>
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.featured, backgroundColor: colors.primary },
  picture: { width: '100%', aspectRatio: 3 / 2 },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
  description: { marginTop: -spacing.sm },
});
