import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import type { TextVariant } from '../../theme/typography';

interface FigureProps {
  value: string;
  unit: string;
  variant?: TextVariant;
}

export function Figure({ value, unit, variant = 'title' }: FigureProps) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Typography variant={variant}>{value}</Typography>
      <Typography variant="caption" color="foreground-muted">
        {unit}
      </Typography>
    </View>
  );
}
