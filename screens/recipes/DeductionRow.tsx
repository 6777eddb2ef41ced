import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkmark } from '../../components/Checkmark';
import { FoodPicture } from '../../components/FoodPicture';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { UsedAmountForm } from '../../components/UsedAmountForm';
import { useFormat } from '../../hooks/useFormat';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { subtractQuantity } from '../../utils/quantity';
import {
  convertToKitchenUnit,
  type Deduction,
  type DeductionEdits,
} from './deductions';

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
  const isTextLarge = useIsTextLarge();
  const remainder = subtractQuantity(
    item.quantity,
    isSelected ? (amount ?? 0) : 0,
  );
  const formatAmount = (quantity: number) =>
    formatQuantity(...convertToKitchenUnit(quantity, item.unit));
  const amountText =
    amount === null ? t('recipes.review.setAmount') : formatAmount(amount);

  function submitAmount(newAmount: number): void {
    onChange({ amount: newAmount, isSelected: true });
    setIsEditing(false);
  }

  return (
    <View className={isTextLarge ? 'pb-3' : 'flex-row items-center gap-2'}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() =>
          amount === null
            ? setIsEditing(true)
            : onChange({ isSelected: !isSelected })
        }
        className={clsx(
          'min-h-16 flex-row items-center gap-2.5 py-2',
          !isTextLarge && 'flex-1',
        )}
      >
        <Checkmark isChecked={isSelected} />
        {!isShortScreen && <FoodPicture foodId={item.foodId} size={28} />}
        <View className="flex-1">
          <Typography variant="label">{item.name}</Typography>
          <Typography variant="caption" color="foreground-muted">
            {remainder > 0
              ? t('recipes.review.remainder', {
                  amount: formatAmount(remainder),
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
        className={clsx(
          'min-h-touch min-w-16 justify-center rounded-input bg-surface-muted px-2.5',
          !isTextLarge && (isShortScreen ? 'max-w-20' : 'max-w-28'),
        )}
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
        <UsedAmountForm
          item={item}
          initialAmount={amount}
          submitLabel={t('common.done')}
          onSubmit={submitAmount}
        />
      </Sheet>
    </View>
  );
}
