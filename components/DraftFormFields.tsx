import { startTransition, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { DraftForm } from '../hooks/useDraftForm';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/device';
import { addCalendarDays, addCalendarMonths } from '../utils/dates';
import { LOCATIONS } from '../utils/pantryDraft';
import { BarcodeScanButton } from './BarcodeScanButton';
import { Chip, ChipRow } from './Chip';
import { Columns } from './Columns';
import { DateField } from './DateField';
import { ExpiryBadge } from './ExpiryBadge';
import { Field } from './Field';
import { FoodTile } from './FoodPicture';
import { QuantityField } from './QuantityField';
import { SegmentedControl } from './SegmentedControl';
import { SuggestionChips } from './SuggestionChips';
import { TextField } from './TextField';
import { UnitField } from './UnitField';

function NameField({ draftForm }: { draftForm: DraftForm }) {
  const { t } = useTranslation();
  const { control } = draftForm.form;
  const name = useWatch({ control, name: 'name' });
  const [isInitiallyEmpty] = useState(name === '');
  const [isSuggesting, setIsSuggesting] = useState(isInitiallyEmpty);
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="name"
        label={t('pantry.form.name')}
        placeholder={t('pantry.form.namePlaceholder')}
        autoFocus={isInitiallyEmpty}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={text => {
          setIsSuggesting(true);
          // Recognition changes most other fields, which can render after the keystroke.
          startTransition(() => draftForm.recognizeName(text));
        }}
      />
      <SuggestionChips
        text={isSuggesting ? name : null}
        onSelect={suggestion => {
          setIsSuggesting(false);
          Keyboard.dismiss();
          draftForm.selectSuggestion(suggestion);
        }}
      />
    </View>
  );
}

function ExpiryField({ draftForm }: { draftForm: DraftForm }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [expiryDate, isExpiryEstimated] = useWatch({
    control: draftForm.form.control,
    name: ['expiryDate', 'isExpiryEstimated'],
  });
  const shortcuts = [
    { label: t('pantry.form.inThreeDays'), date: addCalendarDays(today, 3) },
    { label: t('pantry.form.inOneWeek'), date: addCalendarDays(today, 7) },
    { label: t('pantry.form.inOneMonth'), date: addCalendarMonths(today, 1) },
    { label: t('pantry.form.noExpiry'), date: null },
  ];
  return (
    <View className="gap-2">
      <DateField
        label={t(
          isExpiryEstimated && expiryDate
            ? 'pantry.form.expiresEstimated'
            : 'pantry.form.expires',
        )}
        value={expiryDate}
        onChange={draftForm.setExpiryDate}
        trailing={
          <ExpiryBadge
            expiry={{ expiryDate, isExpiryEstimated }}
            isUrgentOnly
          />
        }
      />
      <ChipRow>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => draftForm.setExpiryDate(date)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface DraftFormFieldsProps {
  draftForm: DraftForm;
  /** Replaces the food's picture, so that every field still fits on the screen. */
  notice?: ReactNode;
}

export function DraftFormFields({ draftForm, notice }: DraftFormFieldsProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { control } = draftForm.form;
  const [foodId, unit, location] = useWatch({
    control,
    name: ['foodId', 'unit', 'location'],
  });
  return (
    <>
      {notice}
      {!notice && !isShortScreen && (
        <View className="items-center">
          <FoodTile foodId={foodId} size={80} />
        </View>
      )}
      <NameField draftForm={draftForm} />
      <Columns>
        <QuantityField
          control={control}
          name="quantity"
          label={t('common.quantity')}
          unit={unit}
        />
        <UnitField value={unit} onChange={draftForm.setUnit} />
      </Columns>
      <Field label={t('pantry.form.location')}>
        <SegmentedControl
          label={t('pantry.form.location')}
          options={LOCATIONS.map(value => ({
            value,
            label: t(`pantry.location.${value}`),
          }))}
          value={location}
          onChange={draftForm.setLocation}
        />
      </Field>
      <ExpiryField draftForm={draftForm} />
      <TextField
        control={control}
        name="barcode"
        label={t('pantry.form.barcode')}
        placeholder={t('common.optional')}
        inputMode="numeric"
        trailing={<BarcodeScanButton draftForm={draftForm} />}
      />
    </>
  );
}
