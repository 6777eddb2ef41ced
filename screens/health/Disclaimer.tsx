import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';

/** The banner below the top bar of every Health screen. */
export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <View className="px-page py-1">
      <Notice icon={Stethoscope} tone="info" message={t('health.disclaimer')} />
    </View>
  );
}
