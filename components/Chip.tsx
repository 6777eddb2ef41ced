import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress(): void;
  leading?: ReactNode;
  /** Makes the chip one of a set of choices. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  leading,
  isSelected,
  role = 'radio',
}: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4',
        isSelected
          ? 'border-foreground bg-foreground'
          : 'border-border bg-surface',
      )}
    >
      {leading}
      <Typography
        variant="captionStrong"
        color={isSelected ? 'background' : 'foreground'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Scrolls horizontally to the screen's edges from inside the page margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-page shrink-0 grow-0"
      contentContainerClassName="gap-2 px-page"
    >
      {children}
    </ScrollView>
  );
}
