import clsx from 'clsx';
import { View, type ViewStyle } from 'react-native';

import type { PictureName } from '../assets/pictures';
import { TONES, type Tone } from '../theme/colors';
import { Picture } from './Picture';

const SIDE_PICTURE_STYLES: ViewStyle[] = [
  { left: '13%', top: '24%', transform: [{ rotate: '-12deg' }] },
  { right: '12%', top: '16%', transform: [{ rotate: '10deg' }] },
  { left: '20%', bottom: '9%', transform: [{ rotate: '8deg' }] },
  { right: '19%', bottom: '11%', transform: [{ rotate: '-8deg' }] },
];

interface PictureSceneProps {
  picture: PictureName;
  /** At most four are drawn. */
  sidePictures: PictureName[];
  tone: Tone;
  height: number;
  /** Tinted space above the scene, for the status bar. */
  topInset?: number;
  className?: string;
}

/** A header illustration: one picture on a disc, among smaller ones. */
export function PictureScene({
  picture,
  sidePictures,
  tone,
  height,
  topInset = 0,
  className,
}: PictureSceneProps) {
  const discSize = height * 0.76;
  return (
    <View
      aria-hidden
      className={clsx(TONES[tone].backgroundClass, className)}
      style={{ paddingTop: topInset }}
    >
      <View className="items-center justify-center" style={{ height }}>
        <View
          className="absolute rounded-full bg-surface opacity-60"
          style={{ width: discSize, height: discSize }}
        />
        <Picture name={picture} size={height * 0.5} />
        {sidePictures
          .slice(0, SIDE_PICTURE_STYLES.length)
          .map((name, index) => (
            <View
              key={index}
              className="absolute"
              style={SIDE_PICTURE_STYLES[index]}
            >
              <Picture name={name} size={Math.max(32, height * 0.22)} />
            </View>
          ))}
      </View>
    </View>
  );
}
