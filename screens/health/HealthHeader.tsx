import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { TopBar } from '../../components/TopBar';

/** The top bar with the disclaimer, which never scrolls away. */
export function HealthHeader(props: ComponentProps<typeof TopBar>) {
  const { t } = useTranslation();
  return (
    <>
      <TopBar {...props} />
      <View className="px-page py-1">
        <Notice
          icon={Stethoscope}
          tone="info"
          message={t('health.disclaimer')}
        />
      </View>
    </>
  );
}
