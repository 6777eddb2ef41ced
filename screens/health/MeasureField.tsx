import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { Input } from '../../components/Input';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import {
  findMeasureError,
  type CheckupFields,
  type FormContext,
} from './checkupFields';
import { getDisplayedRange, getScale, type Measure } from './measures';

interface MeasureFieldProps {
  control: Control<CheckupFields>;
  measure: Measure;
  context: FormContext;
  onSubmitEditing(): void;
}

export function MeasureField({
  control,
  measure,
  context,
  onSubmitEditing,
}: MeasureFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { unit } = getScale(measure, context.units);
  const [minimum, maximum] = getDisplayedRange(measure, context.units).map(
    formatNumber,
  );
  const label = t(`health.measure.${measure}`);

  function validate(_text: string, fields: CheckupFields): string | true {
    const error = findMeasureError(measure, fields, context);
    return (
      error === null || t(`health.form.${error}`, { minimum, maximum, unit })
    );
  }

  const { field, fieldState } = useController({
    control,
    name: measure,
    rules: { validate, deps: measure === 'systolic' ? 'diastolic' : undefined },
  });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        label={label}
        accessibilityHint={unit}
        value={field.value}
        hasError={fieldState.invalid}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={onSubmitEditing}
        trailing={
          <Typography
            variant="caption"
            color="foreground-muted"
            maxFontSizeMultiplier={1.2}
            className="pr-3"
          >
            {unit}
          </Typography>
        }
      />
    </Field>
  );
}
