import CookingPot from 'lucide-react-native/icons/cooking-pot';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/Icon';
import { Typography } from '../../components/Typography';

const FAMILY_BENEFIT = { key: 'family', icon: Users } as const;

const PREMIUM_BENEFITS = [
  { key: 'scans', icon: ScanLine },
  { key: 'voice', icon: Mic },
  { key: 'recipes', icon: CookingPot },
  { key: 'health', icon: HeartPulse },
] as const;

export function PlanBenefits({ hasFamily }: { hasFamily: boolean }) {
  const { t } = useTranslation();
  const benefits = hasFamily
    ? [FAMILY_BENEFIT, ...PREMIUM_BENEFITS]
    : PREMIUM_BENEFITS;
  return (
    <View className="gap-2 p-1">
      {benefits.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="primary" />
          <Typography variant="label" className="flex-1">
            {t(`paywall.benefit.${key}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
