import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '../../components/Picture';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { PaywallReason } from '../../navigation/routes/sharing';
import { selectEntitlements } from '../../store/account';

export function PaywallHeader({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { scanLimit, recipeLimit } = useAppSelector(selectEntitlements);
  const limit = reason === 'scans' ? scanLimit : recipeLimit;
  const isAllowanceLifted =
    limit === null && (reason === 'scans' || reason === 'recipes');
  return (
    <View className="items-center gap-1">
      <View className="flex-row items-center gap-1 pb-1">
        <Picture name="carrot" size={42} />
        <Picture
          name={reason === 'family' ? 'house_with_garden' : 'sparkles'}
          size={isShortScreen ? 48 : 64}
        />
        <Picture name="avocado" size={42} />
      </View>
      <Typography
        role="heading"
        variant={isShortScreen ? 'headline' : 'display'}
        className="text-center"
      >
        {t('paywall.title')}
      </Typography>
      <Typography color="foreground-muted" className="text-center">
        {t(`paywall.reason.${isAllowanceLifted ? 'upgrade' : reason}`, {
          limit,
        })}
      </Typography>
    </View>
  );
}
