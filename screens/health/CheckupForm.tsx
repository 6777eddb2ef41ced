import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field, FieldError } from '../../components/Field';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import type { CheckupDraft } from '../../services/api/generated';
import { showToast } from '../../services/toast';
import { selectToday } from '../../store/device';
import {
  changeUnits,
  formatInitialValue,
  mapMeasures,
  MIN_DATE,
  parseMeasure,
  type CheckupFields,
} from './checkupFields';
import { HealthHeader } from './HealthHeader';
import { MeasureField } from './MeasureField';
import {
  CONCENTRATION_UNITS,
  countValues,
  HBA1C_UNITS,
  MEASURES,
  type LabUnits,
  type Measure,
} from './measures';
import { useCheckupActions } from './useCheckups';
import { useLabFormat } from './useLabFormat';

const MEASURE_ROWS: Measure[][] = [
  ['systolic', 'diastolic'],
  ['fastingGlucose', 'hba1c'],
  ['ldl', 'hdl'],
  ['triglycerides'],
];

interface LabUnitFieldProps<Unit> {
  label: string;
  units: readonly Unit[];
  value: Unit;
  onChange(unit: Unit): void;
}

function LabUnitField<Unit extends string>({
  units,
  ...props
}: LabUnitFieldProps<Unit>) {
  return (
    <Field label={props.label}>
      <SegmentedControl
        options={units.map(unit => ({ value: unit, label: unit }))}
        {...props}
      />
    </Field>
  );
}

interface CheckupFormProps {
  title: string;
  draft: CheckupDraft;
  /** The checkup to replace. Without it, the form creates one. */
  checkupId?: string;
  /** The job that read `draft`. */
  scanJobId?: string;
  onSaved?(): void;
  children?: ReactNode;
}

export function CheckupForm({
  title,
  draft,
  checkupId,
  scanJobId,
  onSaved,
  children,
}: CheckupFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const { formatError } = useFormat();
  const { saveCheckup } = useCheckupActions();
  const regionalUnits = useLabFormat().units;
  const [units, setUnits] = useState(regionalUnits);
  const [initialValues] = useState(draft.values);
  // One ID for every attempt, so a save that is sent twice stores one checkup.
  const [id] = useState(() => checkupId ?? createUuid());
  const isSavedRef = useRef(false);
  const context = { initialValues, units, language };
  const {
    control,
    handleSubmit,
    getValues,
    reset,
    setError,
    setFocus,
    formState,
  } = useForm<CheckupFields>({
    defaultValues: {
      date: draft.date,
      ...mapMeasures(measure => formatInitialValue(measure, context)),
    },
  });

  function selectUnits(newUnits: LabUnits): void {
    const fields = getValues();
    reset(
      { ...fields, ...changeUnits(fields, context, newUnits) },
      { keepDefaultValues: true },
    );
    setUnits(newUnits);
  }

  function focusFieldAfter(measure: Measure): void {
    const nextMeasure = MEASURES[MEASURES.indexOf(measure) + 1];
    if (nextMeasure) {
      setFocus(nextMeasure);
    } else {
      Keyboard.dismiss();
    }
  }

  const save = handleSubmit(async ({ date, ...texts }) => {
    const values = mapMeasures(measure =>
      parseMeasure(measure, texts[measure], context),
    );
    if (date === null || countValues(values) === 0) {
      return setError('root', { message: t('health.form.noValues') });
    }
    try {
      await saveCheckup(id, { date, values, scanJobId });
    } catch (error) {
      return setError('root', { message: formatError(error) });
    }
    isSavedRef.current = true;
    onSaved?.();
    showToast(t('health.form.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  // The footer repeats the first error, whose field may be scrolled out of view.
  const { errors } = formState;
  const invalidMeasure = MEASURES.find(measure => errors[measure]);
  const footerError =
    errors.root?.message ??
    errors.date?.message ??
    (invalidMeasure &&
      t('health.form.checkField', {
        name: t(`health.measure.${invalidMeasure}`),
      }));

  return (
    <ScrollScreen
      header={<HealthHeader title={title} />}
      footer={
        <>
          {footerError && <FieldError message={footerError} />}
          <Button
            label={t('common.save')}
            isLoading={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      {children}
      <Controller
        control={control}
        name="date"
        rules={{
          required: t('health.form.dateRequired'),
          validate: date =>
            (date !== null && date >= MIN_DATE && date <= today) ||
            t('health.form.dateOutOfRange'),
        }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('health.form.date')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <LabUnitField
        label={t('health.form.unit')}
        units={CONCENTRATION_UNITS}
        value={units.concentration}
        onChange={concentration => selectUnits({ ...units, concentration })}
      />
      {regionalUnits.hba1c !== '%' && (
        <LabUnitField
          label={t('health.form.hba1cUnit')}
          units={HBA1C_UNITS}
          value={units.hba1c}
          onChange={hba1c => selectUnits({ ...units, hba1c })}
        />
      )}
      {MEASURE_ROWS.map(measures => (
        <Columns key={measures[0]}>
          {measures.map(measure => (
            <MeasureField
              key={measure}
              control={control}
              measure={measure}
              context={context}
              onSubmitEditing={() => focusFieldAfter(measure)}
            />
          ))}
        </Columns>
      ))}
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty}
        isSavedRef={isSavedRef}
      />
    </ScrollScreen>
  );
}
