import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** A badge or figure in the position of `value`. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  value,
  detail,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <RowContent
        detail={
          value ? (
            <Typography variant="caption" color="foreground-muted">
              {value}
            </Typography>
          ) : (
            detail
          )
        }
      >
        <Typography variant="label" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="foreground-muted">
            {subtitle}
          </Typography>
        ) : null}
      </RowContent>
      {trailing ??
        (onPress && (
          <Icon icon={ChevronRight} size={18} color="foreground-muted" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={ROW_CLASS}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
