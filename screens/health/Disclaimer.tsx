import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

/** The banner below the top bar of every Health screen. It never scrolls, so its text grows only a little. */
export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <View className="mx-page my-1 flex-row items-center gap-3 rounded-input bg-info-subtle px-3.5 py-2.5">
      <Icon icon={Stethoscope} size={18} color="info" />
      <Typography
        variant="caption"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {t('health.disclaimer')}
      </Typography>
    </View>
  );
}
