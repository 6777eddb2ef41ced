import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useRuntime';
import {
  getToday,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../utils/dates';
import { LANGUAGE_TAGS } from '../utils/languages';
import { Field, getControlClass, type FieldProps } from './Field';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  trailing?: ReactNode;
}

export function DateField({
  value,
  onChange,
  trailing,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().pickers;
  const language = useLanguage();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value, 'weekday') : t('common.noDate');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        className={`${getControlClass({ isFocused: isOpen, hasError: Boolean(fieldProps.error) })} gap-3 px-3.5 py-2`}
      >
        <Icon icon={Calendar} size={18} color="foreground-muted" />
        <RowContent detail={trailing}>
          <Typography color={value ? 'foreground' : 'foreground-muted'}>
            {text}
          </Typography>
        </RowContent>
      </Touchable>
      {isOpen && (
        <DatePicker
          value={toLocalDate(value ?? getToday())}
          languageTag={LANGUAGE_TAGS[language]}
          onSelect={date => {
            // iOS's inline calendar also reports each turn of its month and year wheels.
            setIsOpen(Platform.OS === 'ios');
            onChange(toCalendarDate(date));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
