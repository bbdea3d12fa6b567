import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { radii } from '@/constants/layout';
import { useMember } from '@/session/hooks';
import { getPhotoPath, type PostDraft } from '@/utils/community/postDraft';
import { clamp } from '@/utils/numbers';

// In a feed a taller or wider photo is cropped, so that one post never fills the screen.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

interface PostPhotoProps {
  uri: string | null;
  aspectRatio: number | null;
  isUncropped?: boolean;
}

export function PostPhoto({ uri, aspectRatio, isUncropped = false }: PostPhotoProps): ReactNode {
  const { t } = useTranslation();
  const ratio = aspectRatio ?? 1;
  return (
    <Picture
      key={uri}
      image={uri ? { uri } : undefined}
      fallbackIcon={ImageIcon}
      label={t('community.post.photo')}
      style={[
        styles.photo,
        { aspectRatio: isUncropped ? ratio : clamp(ratio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) },
      ]}
    />
  );
}

/** A photo that is still in this phone's document storage. */
export function DraftPhoto({ photo }: { photo: NonNullable<PostDraft['photo']> }): ReactNode {
  const { files, services } = useMember();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    files.getUri(getPhotoPath(photo.id)).then(setUri, services.crashReporter.reportError);
  }, [files, photo.id, services]);
  return <PostPhoto uri={uri} aspectRatio={photo.aspectRatio} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card },
});
