import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPostTag, removeCachedPost } from '@/api/community';
import { api, type CommunityMember, useDeleteCommentMutation, useDeletePostMutation } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useUser } from '@/hooks/useUser';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { useAppDispatch } from '@/store/hooks';

import { BlockDialog } from './BlockDialog';
import { ReportSheet } from './ReportSheet';
import { useModerateContent } from '../hooks/useModerateContent';
import { useRequestToast } from '../hooks/useRequestToast';

export interface MenuTarget {
  type: 'post' | 'comment';
  id: string;
  postId: string;
  author: CommunityMember;
}

export type MenuStep = 'menu' | 'report' | 'block' | 'delete' | 'closed';

interface ContentMenuProps {
  target: MenuTarget;
  step: MenuStep;
  setStep: (step: MenuStep) => void;
  /** Runs after she deletes the post or blocks its author. */
  onPostRemoved?: () => void;
}

export function ContentMenu({ target, step, setStep, onPostRemoved }: ContentMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();
  const moderateContent = useModerateContent();
  const isOwn = target.author.id === useMember().userId;
  const isAdmin = useUser()?.role === 'admin';
  const [deletePost] = useDeletePostMutation();
  const [deleteComment] = useDeleteCommentMutation();
  const { type, id, postId, author } = target;
  const closeMenu = (): void => setStep('closed');

  async function confirmDelete(): Promise<void> {
    closeMenu();
    const request = type === 'post' ? deletePost({ postId }) : deleteComment({ commentId: id });
    if (!(await runRequest(request, t(`community.delete.done.${type}`)))) return;
    if (type === 'comment') {
      dispatch(api.util.invalidateTags([getPostTag(postId)]));
    } else {
      dispatch(removeCachedPost(postId));
      onPostRemoved?.();
    }
  }

  const ownActions: SheetAction[] = [
    {
      label: t(`community.menu.delete.${type}`),
      icon: Trash,
      destructive: true,
      onPress: () => setStep('delete'),
    },
  ];
  const otherActions: SheetAction[] = [
    isAdmin
      ? {
          label: t(`community.menu.hide.${type}`),
          icon: EyeOff,
          onPress: () => void moderateContent(target, 'hide'),
        }
      : { label: t(`community.menu.report.${type}`), icon: Flag, onPress: () => setStep('report') },
    {
      label: t('community.menu.block', { name: author.displayName }),
      icon: Ban,
      destructive: true,
      onPress: () => setStep('block'),
    },
  ];
  const guidelinesAction: SheetAction = {
    label: t('community.guidelines.title'),
    icon: BookOpen,
    onPress: () => navigation.navigate('Guidelines'),
  };

  return (
    <>
      <ActionSheet
        visible={step === 'menu'}
        title={t(`community.menu.title.${type}`)}
        actions={[...(isOwn ? ownActions : otherActions), guidelinesAction]}
        onClose={closeMenu}
      />
      <ReportSheet visible={step === 'report'} type={type} id={id} onClose={closeMenu} />
      <BlockDialog
        visible={step === 'block'}
        member={author}
        onClose={closeMenu}
        onBlocked={type === 'post' ? onPostRemoved : undefined}
      />
      <ConfirmDialog
        visible={step === 'delete'}
        title={t(`community.delete.title.${type}`)}
        message={t(`community.delete.message.${type}`)}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={() => void confirmDelete()}
        onCancel={closeMenu}
      />
    </>
  );
}
