import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { Checkmark } from '../../components/Checkmark';
import { FoodPicture } from '../../components/FoodPicture';
import { QuantityField } from '../../components/QuantityField';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguage } from '../../hooks/useLanguage';
import { formatQuantityInput, subtractQuantity } from '../../utils/quantity';
import { createQuantitySchema } from '../../utils/validation';
import type { Deduction, DeductionEdits } from './deductions';

function AmountForm({
  deduction: { item, amount },
  onSubmit,
}: {
  deduction: Deduction;
  onSubmit(amount: number): void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatQuantity } = useFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amount: createQuantitySchema(language) })),
    defaultValues: {
      amount: amount === null ? '' : formatQuantityInput(amount, language),
    },
  });
  const submit = handleSubmit(values =>
    onSubmit(Math.min(values.amount, item.quantity)),
  );

  return (
    <>
      <QuantityField
        control={control}
        name="amount"
        unit={item.unit}
        label={t('recipes.review.amountUsed', {
          unit: t(`units.name.${item.unit}`),
        })}
        hint={t('recipes.review.held', {
          amount: formatQuantity(item.quantity, item.unit),
        })}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.done')} onPress={submit} />
    </>
  );
}

interface DeductionRowProps {
  deduction: Deduction;
  onChange(edit: DeductionEdits[string]): void;
}

export function DeductionRow({ deduction, onChange }: DeductionRowProps) {
  const { item, amount, isSelected } = deduction;
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const isShortScreen = useIsShortScreen();
  const remainder = subtractQuantity(
    item.quantity,
    isSelected ? (amount ?? 0) : 0,
  );
  const amountText =
    amount === null
      ? t('recipes.review.setAmount')
      : `−${formatQuantity(amount, item.unit)}`;

  function submitAmount(newAmount: number): void {
    onChange({ amount: newAmount, isSelected: true });
    setIsEditing(false);
  }

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() =>
          amount === null
            ? setIsEditing(true)
            : onChange({ isSelected: !isSelected })
        }
        className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2"
      >
        <Checkmark isChecked={isSelected} />
        {!isShortScreen && <FoodPicture foodId={item.foodId} size={28} />}
        <View className="flex-1">
          <Typography variant="label">{item.name}</Typography>
          <Typography variant="caption" color="foreground-muted">
            {remainder > 0
              ? t('recipes.review.remainder', {
                  amount: formatQuantity(remainder, item.unit),
                })
              : t('recipes.review.usedUp')}
          </Typography>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('recipes.review.changeAmount', {
          name: item.name,
          amount: amountText,
        })}
        onPress={() => setIsEditing(true)}
        className="min-h-touch min-w-16 max-w-24 justify-center rounded-input bg-surface-muted px-1.5"
      >
        <Typography
          variant="captionStrong"
          color={isSelected ? 'foreground' : 'foreground-muted'}
          className="text-center"
        >
          {amountText}
        </Typography>
      </Touchable>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={item.name}
      >
        <AmountForm deduction={deduction} onSubmit={submitAmount} />
      </Sheet>
    </View>
  );
}
