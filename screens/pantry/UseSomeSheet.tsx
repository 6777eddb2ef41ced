import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { QuantityField } from '../../components/QuantityField';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import type { PantryItem } from '../../services/api/generated';
import {
  formatQuantityInput,
  parseQuantity,
  subtractQuantity,
  UNIT_STEPS,
} from '../../utils/quantity';
import { createQuantitySchema } from '../../utils/validation';

const PORTIONS = [
  { key: 'quarter', fraction: 0.25 },
  { key: 'half', fraction: 0.5 },
  { key: 'all', fraction: 1 },
] as const;

interface UseSomeFormProps {
  item: PantryItem;
  onUse(amount: number): void;
  onDiscard(): void;
}

function UseSomeForm({ item, onUse, onDiscard }: UseSomeFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatQuantity } = useFormat();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ amount: createQuantitySchema(language) })),
    defaultValues: {
      amount: formatQuantityInput(
        Math.min(UNIT_STEPS[item.unit], item.quantity),
        language,
      ),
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
        <Button
          label={t('pantry.useSome.confirm')}
          onPress={handleSubmit(({ amount }) => onUse(amount))}
        />
        <TextButton
          icon={Trash}
          color="foreground-muted"
          label={t('pantry.useSome.discard')}
          onPress={onDiscard}
        />
      </View>
    </>
  );
}

export function UseSomeSheet({
  isOpen,
  onClose,
  ...props
}: SheetControlProps & UseSomeFormProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.item.name}>
      <UseSomeForm {...props} />
    </Sheet>
  );
}
