import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';

import { useFormat } from '../hooks/useFormat';
import { useLanguage } from '../hooks/useLanguage';
import type { PantryItem } from '../services/api/generated';
import {
  formatQuantityInput,
  parseQuantity,
  subtractQuantity,
} from '../utils/quantity';
import { createQuantitySchema } from '../utils/validation';
import { Button } from './Button';
import { Chip } from './Chip';
import { QuantityField } from './QuantityField';

const PORTIONS = [
  { key: 'quarter', fraction: 0.25 },
  { key: 'half', fraction: 0.5 },
  { key: 'all', fraction: 1 },
] as const;

interface UsedAmountFormProps {
  item: PantryItem;
  initialAmount: number | null;
  submitLabel: string;
  /** `amount` is in the item's unit, and at most its quantity. */
  onSubmit(amount: number): void;
  /** Shown below the submit button. */
  children?: ReactNode;
}

/** Asks how much of a pantry item was used, and shows what that leaves. */
export function UsedAmountForm({
  item,
  initialAmount,
  submitLabel,
  onSubmit,
  children,
}: UsedAmountFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatQuantity } = useFormat();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ amount: createQuantitySchema(language) })),
    defaultValues: {
      amount:
        initialAmount === null
          ? ''
          : formatQuantityInput(initialAmount, language),
    },
  });
  const amountText = useWatch({ control, name: 'amount' });
  const remainder = subtractQuantity(
    item.quantity,
    parseQuantity(amountText, language) ?? 0,
  );
  const hint =
    remainder > 0
      ? t('pantry.useSome.remainder', {
          amount: formatQuantity(remainder, item.unit),
        })
      : t('pantry.useSome.noRemainder');
  const submit = handleSubmit(({ amount }) =>
    onSubmit(Math.min(amount, item.quantity)),
  );

  return (
    <>
      <QuantityField
        control={control}
        name="amount"
        unit={item.unit}
        label={t('pantry.useSome.amount', {
          unit: t(`units.name.${item.unit}`),
        })}
        hint={hint}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <View className="flex-row flex-wrap gap-2">
        {PORTIONS.map(({ key, fraction }) => {
          const text = formatQuantityInput(item.quantity * fraction, language);
          return (
            <Chip
              key={key}
              label={t(`pantry.useSome.${key}`)}
              isSelected={text === amountText}
              onPress={() => setValue('amount', text, { shouldValidate: true })}
            />
          );
        })}
      </View>
      <View className="gap-1">
        <Button label={submitLabel} onPress={submit} />
        {children}
      </View>
    </>
  );
}
