import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { Typography } from './Typography';

/** The heading and instruction at the top of a form or review. */
export function PageIntro({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  const isShortScreen = useIsShortScreen();
  return (
    <View className="gap-1">
      <Typography
        role="heading"
        variant={isShortScreen ? 'headline' : 'display'}
      >
        {title}
      </Typography>
      <Typography color="foreground-muted">{message}</Typography>
    </View>
  );
}
