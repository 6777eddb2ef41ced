import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import type { Language, Location, Unit } from '../services/api/generated';
import { getToday, type CalendarDate } from '../utils/dates';
import { findFoodIdAfterRename } from '../utils/foodSearch';
import {
  estimateExpiryAfterMove,
  type PantryDraft,
} from '../utils/pantryDraft';
import { formatQuantityInput, getDefaultQuantity } from '../utils/quantity';
import type { Suggestion } from '../utils/suggestions';
import {
  barcodeSchema,
  createQuantitySchema,
  nameSchema,
} from '../utils/validation';
import { useFoodIndex } from './useFoodIndex';
import { useLanguage } from './useLanguage';

function createSchema(language: Language) {
  return z.object({
    name: nameSchema,
    foodId: z.nullable(z.string()),
    quantity: createQuantitySchema(language),
    unit: z.custom<Unit>(),
    location: z.custom<Location>(),
    expiryDate: z.nullable(z.string()),
    isExpiryEstimated: z.boolean(),
    barcode: z.pipe(
      barcodeSchema,
      z.transform(barcode => barcode || null),
    ),
  });
}

type DraftSchema = ReturnType<typeof createSchema>;
type FormValues = z.input<DraftSchema>;

/** The fields of a draft that the form edits. */
export type DraftFields = z.output<DraftSchema>;

export type DraftForm = ReturnType<typeof useDraftForm>;

/**
 * The state and rules of the item form. For a draft without a name, recognising the food fills in
 * every field that the user has not set.
 */
export function useDraftForm(initialDraft: PantryDraft) {
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const { name, foodId, unit, location, expiryDate, isExpiryEstimated } =
    initialDraft;
  const form = useForm<FormValues, unknown, DraftFields>({
    resolver: zodResolver(createSchema(language)),
    defaultValues: {
      name,
      foodId,
      unit,
      location,
      expiryDate,
      isExpiryEstimated,
      quantity: formatQuantityInput(initialDraft.quantity, language),
      barcode: initialDraft.barcode ?? '',
    },
  });
  const userSetFields = useRef(new Set<'unit' | 'location'>());
  const autofilledQuantity = useRef(form.getValues('quantity'));

  function setValues(values: Partial<FormValues>): void {
    for (const [field, value] of Object.entries(values)) {
      form.setValue(field as keyof FormValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  const getFood = (id: string | null) =>
    id === null ? undefined : foodIndex.get(id)?.food;

  function updateEstimate(): void {
    const values = form.getValues();
    if (values.isExpiryEstimated) {
      setValues({
        expiryDate: estimateExpiryAfterMove(
          initialDraft,
          getFood(values.foodId),
          values.location,
          getToday(),
        ),
      });
    }
  }

  function fillDefaults(
    defaults: Pick<PantryDraft, 'unit' | 'location'>,
  ): void {
    if (!userSetFields.current.has('location')) {
      setValues({ location: defaults.location });
    }
    const isAmountUnset =
      !userSetFields.current.has('unit') &&
      form.getValues('quantity') === autofilledQuantity.current;
    if (isAmountUnset) {
      autofilledQuantity.current = formatQuantityInput(
        getDefaultQuantity(defaults.unit),
        language,
      );
      setValues({ unit: defaults.unit, quantity: autofilledQuantity.current });
    }
  }

  function setFood(suggestion: Omit<Suggestion, 'name'>): void {
    setValues({ foodId: suggestion.foodId });
    if (initialDraft.name === '') {
      fillDefaults(
        suggestion.recentItem ?? getFood(suggestion.foodId) ?? initialDraft,
      );
    }
    updateEstimate();
  }

  /** The name and food that were last chosen together. */
  const chosenFood = useRef({ name, foodId });

  return {
    form,
    selectSuggestion(suggestion: Suggestion): void {
      chosenFood.current = suggestion;
      setValues({ name: suggestion.name });
      setFood(suggestion);
    },
    /** Never rewrites the name, which would interrupt an input method's composition. */
    recognizeName(text: string): void {
      const nextFoodId = findFoodIdAfterRename(
        foodIndex,
        chosenFood.current,
        text,
      );
      if (nextFoodId !== form.getValues('foodId')) {
        setFood({ foodId: nextFoodId });
      }
    },
    setUnit(value: Unit): void {
      userSetFields.current.add('unit');
      setValues({ unit: value });
    },
    setLocation(value: Location): void {
      userSetFields.current.add('location');
      setValues({ location: value });
      updateEstimate();
    },
    setExpiryDate(value: CalendarDate | null): void {
      setValues({ expiryDate: value, isExpiryEstimated: false });
    },
  };
}
