import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InviteControls } from '../../components/InviteControls';
import { PictureCard } from '../../components/PictureCard';
import { useFormat } from '../../hooks/useFormat';
import {
  useRegenerateFamilyCodeMutation,
  useSendFamilyInviteMutation,
  type FamilyDetails,
} from '../../services/api/generated';
import { toCalendarDate } from '../../utils/dates';

interface FamilyCardProps {
  family: FamilyDetails;
  isOwner: boolean;
  onCodeChange(): Promise<unknown>;
}

/** The family's state, with the invite code while the owner can use it. */
export function FamilyCard({ family, isOwner, onCodeChange }: FamilyCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const [sendInvite] = useSendFamilyInviteMutation();
  const [regenerateCode] = useRegenerateFamilyCodeMutation();
  const {
    inviteCode: code,
    readOnlyUntil,
    freeSlotCount,
    members,
    ownerUid,
  } = family;
  const name = members.find(member => member.uid === ownerUid)?.displayName;

  if (readOnlyUntil) {
    const date = formatDate(toCalendarDate(new Date(readOnlyUntil)));
    return (
      <PictureCard
        picture="hourglass"
        title={t('family.lapsed.title', { date })}
        message={t(isOwner ? 'family.lapsed.owner' : 'family.lapsed.member', {
          name,
        })}
      >
        {isOwner && (
          <Button
            label={t('family.lapsed.renew')}
            onPress={() => navigation.navigate('Paywall', { reason: 'family' })}
          />
        )}
      </PictureCard>
    );
  }

  const canInvite = code !== null && freeSlotCount > 0;
  return (
    <PictureCard
      picture="house_with_garden"
      title={canInvite ? t('family.inviteTitle') : t('family.name', { name })}
      message={t('family.summary')}
    >
      {canInvite && (
        <InviteControls
          code={code}
          shareMessage={t('family.shareMessage', { code })}
          onSendEmail={email =>
            sendInvite({ inviteMailRequest: { email } }).unwrap()
          }
          onRegenerate={() => regenerateCode().unwrap().then(onCodeChange)}
        />
      )}
    </PictureCard>
  );
}
