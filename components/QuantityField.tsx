import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../hooks/useLanguage';
import type { Unit } from '../services/api/generated';
import {
  formatQuantityInput,
  parseQuantity,
  roundQuantity,
  UNIT_STEPS,
} from '../utils/quantity';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function QuantityField<Values extends FieldValues, Output>({
  unit,
  ...props
}: TextFieldProps<Values, Output> & { unit: Unit }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control: props.control, name: props.name });
  const quantity = parseQuantity(field.value, language) ?? 0;
  const step = UNIT_STEPS[unit];
  const setQuantity = (value: number) =>
    field.onChange(formatQuantityInput(value, language));

  return (
    <TextField
      inputMode="decimal"
      textAlign="center"
      selectTextOnFocus
      leading={
        <IconButton
          variant="plain"
          icon={Minus}
          label={t('common.decrease')}
          isDisabled={roundQuantity(quantity - step) <= 0}
          onPress={() => setQuantity(quantity - step)}
        />
      }
      trailing={
        <IconButton
          variant="plain"
          icon={Plus}
          label={t('common.increase')}
          onPress={() => setQuantity(quantity + step)}
        />
      }
      {...props}
    />
  );
}
