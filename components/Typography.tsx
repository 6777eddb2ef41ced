import { Text, type TextProps } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { useColors, type ColorName } from '../theme/colors';
import { getTextStyle, type TextVariant } from '../theme/typography';

const MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TypographyProps) {
  const language = useLanguage();
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getTextStyle(variant, language), { color: colors[color] }, style]}
      {...props}
    />
  );
}
