import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { useColors } from '../theme/colors';
import { getTextStyle } from '../theme/typography';
import { getControlClass } from './Field';
import { Icon } from './Icon';

/** `maxLength` is excluded because it breaks Japanese, Chinese and Korean composition. */
export interface InputProps extends Omit<
  TextInputProps,
  'maxLength' | 'className' | 'style'
> {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. Forms use `TextField`. */
export function Input({
  label,
  icon,
  leading,
  trailing,
  hasError,
  textAlign,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const { lineHeight, ...textStyle } = getTextStyle('body', useLanguage());
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useBottomSheetInternal(true) !== null;
  // A sheet moves with the keyboard only when its own input component has the focus.
  const Control = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <View className={getControlClass({ hasError, isFocused })}>
      {leading}
      {icon && (
        <View className="pl-3.5">
          <Icon icon={icon} size={18} color="foreground-muted" />
        </View>
      )}
      <Control
        aria-label={label}
        placeholderTextColor={colors['foreground-muted']}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        style={[
          textStyle,
          {
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            paddingHorizontal: leading ? 0 : 14,
            color: colors.foreground,
            textAlign,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
