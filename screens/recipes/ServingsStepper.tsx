import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';

interface ServingsStepperProps {
  servings: number;
  maxServings: number;
  onChange(servings: number): void;
}

export function ServingsStepper({
  servings,
  maxServings,
  onChange,
}: ServingsStepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-surface-muted">
      <IconButton
        variant="plain"
        icon={Minus}
        label={t('recipes.detail.fewerServings')}
        isDisabled={servings <= 1}
        onPress={() => onChange(servings - 1)}
      />
      <Typography aria-live="polite" variant="captionStrong">
        {t('recipes.servings', { count: servings })}
      </Typography>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('recipes.detail.moreServings')}
        isDisabled={servings >= maxServings}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}
