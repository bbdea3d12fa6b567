import type { ReactNode } from 'react';

import type { CommunityMember } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

interface MemberRowProps {
  member: CommunityMember;
  actionLabel: string;
  onAction: () => void;
}

export function MemberRow({ member, actionLabel, onAction }: MemberRowProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={member.displayName}
        leading={<Avatar name={member.displayName} imageUrl={member.avatarUrl} />}
        action={
          <Button
            size="small"
            variant="tonal"
            label={actionLabel}
            aria-label={`${actionLabel}: ${member.displayName}`}
            onPress={onAction}
          />
        }
      />
    </ListCard>
  );
}
