import { Image } from 'react-native';

import { pictures, type PictureName } from '../assets/pictures';

const FALLBACK_PICTURE: PictureName = 'basket';

/** A newer server may name a picture that this release does not bundle. */
export function resolvePictureName(name: string | undefined): PictureName {
  return name !== undefined && name in pictures
    ? (name as PictureName)
    : FALLBACK_PICTURE;
}

export function Picture({ name, size }: { name: PictureName; size: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={pictures[name]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
