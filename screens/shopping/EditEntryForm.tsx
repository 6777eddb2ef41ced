import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { QuantityField } from '../../components/QuantityField';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { UnitField } from '../../components/UnitField';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useLanguage } from '../../hooks/useLanguage';
import type { Language } from '../../services/api/generated';
import { findFoodIdAfterRename } from '../../utils/foodSearch';
import {
  formatQuantityInput,
  parseQuantity,
  UNITS,
} from '../../utils/quantity';
import { nameSchema } from '../../utils/validation';
import { summarizeGroup, type ItemGroup } from './shoppingRows';
import { useListActions } from './useListActions';

const createSchema = (language: Language) =>
  z.object({
    name: nameSchema,
    quantity: z
      .string()
      .check(
        z.refine(
          text => text.trim() === '' || parseQuantity(text, language) !== null,
          'quantityInvalid',
        ),
      ),
    unit: z.enum(UNITS),
  });

interface EditEntryFormProps {
  listId: string;
  group: ItemGroup;
  onClose(): void;
}

export function EditEntryForm({ listId, group, onClose }: EditEntryFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const { replaceGroup, deleteGroup } = useListActions(listId);
  const original = summarizeGroup(group);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createSchema(language)),
    defaultValues: {
      name: original.name,
      quantity:
        original.quantity === null
          ? ''
          : formatQuantityInput(original.quantity, language),
      unit:
        original.unit ??
        foodIndex.get(original.foodId ?? '')?.food.unit ??
        'piece',
    },
  });
  const { field: unitField } = useController({ control, name: 'unit' });

  const save = handleSubmit(({ name, quantity: quantityText, unit }) => {
    const quantity = parseQuantity(quantityText, language);
    if (isDirty) {
      replaceGroup(group, {
        name,
        foodId: findFoodIdAfterRename(foodIndex, original, name),
        quantity,
        unit: quantity === null ? null : unit,
      });
    }
    onClose();
  });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('pantry.form.name')}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <Columns>
        <QuantityField
          control={control}
          name="quantity"
          unit={unitField.value}
          label={t('common.quantity')}
          hint={t('common.optional')}
        />
        <UnitField value={unitField.value} onChange={unitField.onChange} />
      </Columns>
      <View className="gap-1">
        <Button label={t('common.save')} onPress={save} />
        <TextButton
          icon={Trash}
          color="danger"
          label={t('common.delete')}
          onPress={() => {
            deleteGroup(group);
            onClose();
          }}
        />
      </View>
    </>
  );
}
