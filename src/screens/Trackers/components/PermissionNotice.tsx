import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';

import type { Permission } from '../hooks/usePermissions';

interface PermissionNoticeProps {
  permission: Permission;
  message: string;
  requestLabel: string;
  openSettings: () => Promise<void>;
}

/** Offers the system's prompt for a missing permission, and its settings once that is refused. */
export function PermissionNotice({
  permission,
  message,
  requestLabel,
  openSettings,
}: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  if (!permission.isMissing) return null;
  return (
    <Notice
      variant="warning"
      message={message}
      actionLabel={permission.wasRefused ? t('common.openSettings') : requestLabel}
      onAction={
        permission.wasRefused ? () => openSettings().catch(crashReporter.reportError) : permission.request
      }
    />
  );
}
