import { View } from 'react-native';

import { PageIntro } from '../../components/PageIntro';
import {
  PictureIntro,
  type PictureIntroProps,
} from '../../components/PictureIntro';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

/** The top of a form. A short screen omits the picture, so that the submit button stays in view. */
export function FormIntro(props: PictureIntroProps) {
  return useIsShortScreen() ? (
    <PageIntro title={props.title} message={props.message} />
  ) : (
    <View className="pb-2">
      <PictureIntro {...props} />
    </View>
  );
}
