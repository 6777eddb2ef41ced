import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { NameSheet } from '../../components/NameSheet';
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
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Typography variant="title" numberOfLines={2} className="shrink">
              {displayName}
            </Typography>
            <Badge tone="primary" label={t(`common.tier.${tier}`)} />
          </View>
          <Typography
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
          >
            {email}
          </Typography>
        </View>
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
