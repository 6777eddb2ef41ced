import Check from 'lucide-react-native/icons/check';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetControlProps } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...props}>
      <RowGroup>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              props.onClose();
            }}
            className="min-h-14 flex-row items-center gap-3 py-2"
          >
            <Typography variant="label" className="flex-1">
              {option.label}
            </Typography>
            {option.value === value && <Icon icon={Check} color="primary" />}
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}
