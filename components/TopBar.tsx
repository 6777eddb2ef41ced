import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The header of a pushed screen: back button, title and one optional action. */
export function TopBar({
  title,
  action,
}: {
  title?: string;
  action?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-page py-2">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <Typography
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
