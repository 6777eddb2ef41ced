import clsx from 'clsx';
import { View, type ViewStyle } from 'react-native';

import type { PictureName } from '../assets/pictures';
import { TONES, type Tone } from '../theme/colors';
import { Picture } from './Picture';

const CORNER_STYLES: ViewStyle[] = [
  { left: '9%', top: '24%', transform: [{ rotate: '-12deg' }] },
  { right: '9%', top: '16%', transform: [{ rotate: '10deg' }] },
  { left: '18%', bottom: '9%', transform: [{ rotate: '8deg' }] },
  { right: '17%', bottom: '11%', transform: [{ rotate: '-8deg' }] },
];

/** One or two pictures sit level with the disc, where the corners would leave the bottom empty. */
const PAIR_STYLES: ViewStyle[] = [
  { left: '11%', top: '40%', transform: [{ rotate: '-12deg' }] },
  { right: '11%', top: '30%', transform: [{ rotate: '10deg' }] },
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
  const discSize = height * 0.8;
  const isPair = sidePictures.length <= PAIR_STYLES.length;
  const sideStyles = isPair ? PAIR_STYLES : CORNER_STYLES;
  const sideSize = height * (isPair ? 0.32 : 0.26);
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
        <Picture name={picture} size={height * 0.54} />
        {sidePictures.slice(0, sideStyles.length).map((name, index) => (
          <View key={index} className="absolute" style={sideStyles[index]}>
            <Picture name={name} size={sideSize} />
          </View>
        ))}
      </View>
    </View>
  );
}
