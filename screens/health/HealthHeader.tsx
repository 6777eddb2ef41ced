import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { TopBar } from '../../components/TopBar';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/** The top bar with the disclaimer. Only the keyboard hides it, to leave room for a form. */
export function HealthHeader(props: ComponentProps<typeof TopBar>) {
  const { t } = useTranslation();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <>
      <TopBar {...props} />
      {!isKeyboardOpen && (
        <View className="px-page py-1">
          <Notice
            icon={Stethoscope}
            tone="info"
            message={t('health.disclaimer')}
          />
        </View>
      )}
    </>
  );
}
