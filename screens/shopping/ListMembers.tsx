import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ErrorView } from '../../components/ErrorView';
import { MemberRow } from '../../components/MemberRow';
import { Section } from '../../components/Section';
import { SharedBadge } from '../../components/SharedBadge';
import { SkeletonRows } from '../../components/Skeleton';
import { useMembershipEffect } from '../../hooks/useMembershipEffect';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import {
  useGetListMembersQuery,
  useRemoveListMemberMutation,
  type ContainerSummary,
} from '../../services/api/generated';

export function ListMembers({
  list,
  isOwner,
}: {
  list: ContainerSummary;
  isOwner: boolean;
}) {
  const { t } = useTranslation();
  const runSynced = useSyncedRequest();
  const containerId = list.id;
  const {
    data: members,
    error,
    refetch,
  } = useGetListMembersQuery({ containerId });
  const [removeListMember] = useRemoveListMemberMutation();
  useMembershipEffect(containerId, refetch);

  if (!members) {
    return error ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }

  const ownerLabel = t(
    list.ownerType === 'family' ? 'family.title' : 'family.member.owner',
  );
  const createRemoval = (uid: string) => ({
    message: t('shopping.removeGuestMessage'),
    onConfirm: () =>
      runSynced(() => removeListMember({ containerId, uid }).unwrap()),
  });

  return (
    <Section
      title={t('shopping.people')}
      action={<SharedBadge containerId={containerId} />}
    >
      <RowGroup>
        {members.map((member, index) => (
          <MemberRow
            key={member.uid}
            member={member}
            memberIndex={index}
            roleLabel={member.isGuest ? t('shopping.guest') : ownerLabel}
            removal={
              isOwner && member.isGuest ? createRemoval(member.uid) : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
