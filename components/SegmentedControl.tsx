import clsx from 'clsx';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-surface-muted px-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 shrink grow py-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-xl border px-1.5',
                isSelected
                  ? 'border-border bg-surface dark:border-foreground-muted'
                  : 'border-transparent',
              )}
            >
              <Typography
                variant="captionStrong"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                className="text-center"
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
