import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PictureName } from '../assets/pictures';
import { TONES, type Tone } from '../theme/colors';
import { Picture } from './Picture';
import { Typography } from './Typography';

interface EmptyViewProps {
  picture: PictureName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** The empty, locked and permission-denied state of a screen. */
export function EmptyView({
  picture,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyViewProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View
        className={`mb-3 h-36 w-36 items-center justify-center rounded-full ${TONES[tone].backgroundClass}`}
      >
        <Picture name={picture} size={84} />
      </View>
      <Typography role="heading" variant="headline" className="text-center">
        {title}
      </Typography>
      <Typography color="foreground-muted" className="text-center">
        {message}
      </Typography>
      {children ? (
        <View className="mt-3 gap-2 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}
