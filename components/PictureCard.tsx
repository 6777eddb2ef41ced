import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PictureName } from '../assets/pictures';
import { Card } from './Card';
import { Picture } from './Picture';
import { Typography } from './Typography';

interface PictureCardProps {
  picture: PictureName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A card that introduces its controls with a centred picture, title and message. */
export function PictureCard({
  picture,
  title,
  message,
  children,
}: PictureCardProps) {
  return (
    <Card className="gap-4 p-5">
      <View className="items-center gap-1">
        <Picture name={picture} size={64} />
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        <Typography
          variant="caption"
          color="foreground-muted"
          className="text-center"
        >
          {message}
        </Typography>
      </View>
      {children}
    </Card>
  );
}
