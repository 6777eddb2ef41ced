import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { NameSheet } from '../../components/NameSheet';
import { RowContent } from '../../components/RowContent';
import { Typography } from '../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { profileChanged, selectProfile } from '../../store/account';

export function ProfileCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName, email, tier } = useAppSelector(selectProfile);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <TouchableCard
        accessibilityHint={t('settings.editName')}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-3 p-4"
      >
        <Avatar name={displayName} size="large" />
        <RowContent
          detail={<Badge tone="primary" label={t(`common.tier.${tier}`)} />}
        >
          <Typography variant="title" numberOfLines={1}>
            {displayName}
          </Typography>
          <Typography
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
          >
            {email}
          </Typography>
        </RowContent>
      </TouchableCard>
      <NameSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('settings.editName')}
        label={t('auth.name')}
        initialName={displayName}
        onSave={name => dispatch(profileChanged({ displayName: name }))}
      />
    </>
  );
}
