import { View } from 'react-native';

import type { PictureName } from '../../assets/pictures';
import { Picture } from '../../components/Picture';
import { Typography } from '../../components/Typography';

interface FormIntroProps {
  picture: PictureName;
  title: string;
  message: string;
}

export function FormIntro({ picture, title, message }: FormIntroProps) {
  return (
    <View className="items-center gap-2 pb-1">
      <View className="mb-1 h-24 w-24 items-center justify-center rounded-full bg-primary-subtle">
        <Picture name={picture} size={56} />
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
