import { View } from 'react-native';

import type { PictureName } from '../assets/pictures';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { TONES, type Tone } from '../theme/colors';
import { Picture } from './Picture';
import { Typography } from './Typography';

const PICTURE_TO_DISC_RATIO = 0.58;
const SHORT_SCREEN_DISC_SIZE = 80;

export interface PictureIntroProps {
  picture: PictureName;
  tone?: Tone;
  title: string;
  message: string;
  discSize?: number;
}

/** A picture on a tinted disc above a centred title and message. */
export function PictureIntro({
  picture,
  tone = 'primary',
  title,
  message,
  discSize = 96,
}: PictureIntroProps) {
  const size = useIsShortScreen() ? SHORT_SCREEN_DISC_SIZE : discSize;
  return (
    <View className="gap-2">
      <View
        className={`items-center justify-center self-center rounded-full ${TONES[tone].backgroundClass}`}
        style={{ width: size, height: size, marginBottom: size / 12 }}
      >
        <Picture
          name={picture}
          size={Math.round(size * PICTURE_TO_DISC_RATIO)}
        />
      </View>
      <Typography role="heading" variant="headline" className="text-center">
        {title}
      </Typography>
      <Typography color="foreground-muted" className="text-center">
        {message}
      </Typography>
    </View>
  );
}
