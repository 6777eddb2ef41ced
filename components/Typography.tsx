import { Text, type TextProps } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { useColors, type ColorName } from '../theme/colors';
import { getTextStyle, type TextVariant } from '../theme/typography';

const MAX_FONT_SCALE = 2;
/** As in the system's own apps, headings grow less than body text, so that their words stay whole. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.5,
  title: 1.7,
};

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
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[getTextStyle(variant, language), { color: colors[color] }, style]}
      {...props}
    />
  );
}
