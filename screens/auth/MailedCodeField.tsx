import KeyRound from 'lucide-react-native/icons/key-round';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';

export function MailedCodeField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.code.label')}
      hint={t('auth.code.hint')}
      icon={KeyRound}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
