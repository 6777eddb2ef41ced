import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PictureScene } from '../../components/PictureScene';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

export function EmptyPantryCard({ onAdd }: { onAdd?(): void }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <Card>
      <PictureScene
        picture="basket"
        sidePictures={[
          'baguette_bread',
          'red_apple',
          'carrot',
          'glass_of_milk',
        ]}
        tone="warning"
        height={isShortScreen ? 112 : 190}
        className="rounded-t-card"
      />
      <View className="gap-2 p-5">
        <Typography
          role="heading"
          variant={isShortScreen ? 'title' : 'headline'}
          className="text-center"
        >
          {t('pantry.empty.title')}
        </Typography>
        <Typography color="foreground-muted" className="text-center">
          {t('pantry.empty.message')}
        </Typography>
        {onAdd && (
          <Button
            icon={Plus}
            label={t('pantry.empty.action')}
            onPress={onAdd}
            className="mt-2"
          />
        )}
      </View>
    </Card>
  );
}
