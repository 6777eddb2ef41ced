import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '../../components/Card';
import { DestructiveRow } from '../../components/DestructiveRow';
import { ErrorView } from '../../components/ErrorView';
import { MemberRow } from '../../components/MemberRow';
import { NeedsConnectionNotice } from '../../components/NeedsConnectionNotice';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useMembershipEffect } from '../../hooks/useMembershipEffect';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import {
  useEndFamilyMutation,
  useGetFamilyQuery,
  useRemoveFamilyMemberMutation,
} from '../../services/api/generated';
import { selectPantryId, selectProfile } from '../../store/account';
import { FamilyCard } from './FamilyCard';

/** The Family screen of an owner or a member. */
export function FamilyOverview({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const runSynced = useSyncedRequest();
  const { uid: ownUid } = useAppSelector(selectProfile);
  const { data: family, error, isFetching, refetch } = useGetFamilyQuery();
  const [removeFamilyMember] = useRemoveFamilyMemberMutation();
  const [endFamily] = useEndFamilyMutation();
  useMembershipEffect(useAppSelector(selectPantryId), refetch);

  // The cache may still hold a family that the user has left.
  if (family?.id !== familyId) {
    return error && !isFetching ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <Skeleton>
        <Card className="items-center gap-3 p-5">
          <SkeletonBlock className="h-16 w-16" />
          <SkeletonBlock className="h-6 w-1/2" />
          <SkeletonBlock className="h-4 w-3/4" />
        </Card>
        <SkeletonBlock className="h-6 w-1/3" />
        <SkeletonBlock className="h-32" />
      </Skeleton>
    );
  }

  const isOwner = family.ownerUid === ownUid;
  const exitKey = isOwner ? 'end' : 'leave';
  const removeMember = (uid: string) =>
    runSynced(() => removeFamilyMember({ uid }).unwrap());

  return (
    <>
      <NeedsConnectionNotice />
      <FamilyCard family={family} isOwner={isOwner} onCodeChange={refetch} />
      <Section
        title={t('family.members')}
        action={
          !family.readOnlyUntil && (
            <Typography variant="captionStrong" color="foreground-muted">
              {family.freeSlotCount > 0
                ? t('family.freeSlots', { count: family.freeSlotCount })
                : t('family.full')}
            </Typography>
          )
        }
      >
        <RowGroup>
          {family.members.map((member, index) => (
            <MemberRow
              key={member.uid}
              member={member}
              memberIndex={index}
              roleLabel={
                member.uid === family.ownerUid
                  ? t('family.member.owner')
                  : undefined
              }
              removal={
                isOwner && member.uid !== ownUid
                  ? {
                      message: t('family.removeMessage'),
                      onConfirm: () => removeMember(member.uid),
                    }
                  : undefined
              }
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <DestructiveRow
          icon={LogOut}
          label={t(`family.${exitKey}.label`)}
          title={t(`family.${exitKey}.title`)}
          message={t(`family.${exitKey}.message`)}
          onConfirm={() =>
            isOwner
              ? runSynced(() => endFamily().unwrap())
              : removeMember(ownUid)
          }
        />
      </RowGroup>
    </>
  );
}
