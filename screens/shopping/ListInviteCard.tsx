import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteControls } from '../../components/InviteControls';
import { Notice } from '../../components/Notice';
import { PictureCard } from '../../components/PictureCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { useMembershipEffect } from '../../hooks/useMembershipEffect';
import {
  useRegenerateListCodeMutation,
  useSendListInviteMutation,
  useShareListMutation,
} from '../../services/api/generated';

export function ListInviteCard({ containerId }: { containerId: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const [shareList, { error }] = useShareListMutation();
  const [regenerateCode] = useRegenerateListCodeMutation();
  const [sendInvite] = useSendListInviteMutation();
  const [code, setCode] = useState<string | null>(null);

  const loadCode = useCallback(async () => {
    setCode((await shareList({ containerId })).data?.code ?? null);
  }, [shareList, containerId]);
  // Removing a guest replaces the code.
  useMembershipEffect(containerId, loadCode);

  return (
    <PictureCard
      picture="shopping_bags"
      title={t('shopping.share.title')}
      message={t('shopping.share.message')}
    >
      {code !== null ? (
        <InviteControls
          code={code}
          shareMessage={t('shopping.share.text', { code })}
          onSendEmail={email =>
            sendInvite({ containerId, inviteMailRequest: { email } }).unwrap()
          }
          onRegenerate={async () =>
            setCode((await regenerateCode({ containerId }).unwrap()).code)
          }
        />
      ) : error ? (
        <Notice icon={CircleAlert} tone="warning" message={formatError(error)}>
          <TextButton
            color="warning"
            label={t('common.retry')}
            onPress={loadCode}
          />
        </Notice>
      ) : (
        <Skeleton>
          <SkeletonBlock className="h-14" />
          <SkeletonBlock className="h-24" />
        </Skeleton>
      )}
    </PictureCard>
  );
}
