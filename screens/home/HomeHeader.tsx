import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { SharedBadge } from '../../components/SharedBadge';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectEntitlements,
  selectPantryId,
  selectProfile,
} from '../../store/account';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 18 || hour < 4) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

function AllowanceBadge() {
  const { t } = useTranslation();
  const { scansLeft, recipesLeft } = useAppSelector(selectEntitlements);
  const label =
    scansLeft === null || recipesLeft === null
      ? t('home.unlimited')
      : t('home.allowance', {
          scans: t('home.scans', { count: scansLeft }),
          recipes: t('home.recipes', { count: recipesLeft }),
        });
  return <Badge icon={Sparkles} tone="primary" label={label} />;
}

export function HomeHeader({
  isNewUser,
  onAdd,
}: {
  isNewUser: boolean;
  onAdd?(): void;
}) {
  const { t } = useTranslation();
  const name = useAppSelector(state => selectProfile(state).displayName);
  const pantryId = useAppSelector(selectPantryId);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Typography color="foreground-muted">
            {t(
              `home.greeting.${isNewUser ? 'welcome' : getDayPeriod(new Date().getHours())}`,
            )}
          </Typography>
          <Typography
            role="heading"
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
          >
            {t('home.userName', { name })}
          </Typography>
        </View>
        {onAdd && (
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('pantry.addGroceries')}
            onPress={onAdd}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <SharedBadge containerId={pantryId} />
        <AllowanceBadge />
      </View>
    </View>
  );
}
