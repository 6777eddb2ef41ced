import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { useOnlineAction } from '../hooks/useOnlineAction';
import { useAppSelector } from '../hooks/useStore';
import type { FamilyMemberDetails } from '../services/api/generated';
import { selectProfile } from '../store/account';
import { toCalendarDate } from '../utils/dates';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface MemberRowProps {
  member: FamilyMemberDetails;
  memberIndex: number;
  roleLabel?: string;
  /** Adds a remove button in place of the role. `message` explains the consequences. */
  removal?: { message: string; onConfirm(): Promise<unknown> };
}

/** A person in a family or on a list. */
export function MemberRow({
  member,
  memberIndex,
  roleLabel,
  removal,
}: MemberRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const runOnline = useOnlineAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSelf = useAppSelector(
    state => selectProfile(state).uid === member.uid,
  );
  const name = member.displayName;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} memberIndex={memberIndex} />}
        title={isSelf ? t('family.member.you', { name }) : name}
        subtitle={t('family.member.joined', {
          date: formatDate(toCalendarDate(new Date(member.joinedAt))),
        })}
        detail={
          !removal && roleLabel ? (
            <Badge tone="primary" label={roleLabel} />
          ) : null
        }
        trailing={
          removal && (
            <IconButton
              variant="plain"
              icon={UserMinus}
              label={t('family.member.removeLabel', { name })}
              onPress={() => runOnline(() => setIsConfirming(true))}
            />
          )
        }
      />
      {removal && (
        <ConfirmRequestSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('family.member.removeTitle', { name })}
          confirmLabel={t('family.member.remove')}
          {...removal}
        />
      )}
    </>
  );
}
