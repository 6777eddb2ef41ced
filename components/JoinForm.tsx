import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useFormat } from '../hooks/useFormat';
import { inviteCodeSchema } from '../utils/inviteCode';
import { TextButton } from './TextButton';
import { TextField } from './TextField';

const schema = z.object({ code: inviteCodeSchema });

interface JoinFormProps {
  label: string;
  hint?: string;
  /** A rejection is shown below the field. */
  onJoin(code: string): Promise<void>;
}

/** The field for the invite code of a list or a family. */
export function JoinForm({ label, hint, onJoin }: JoinFormProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(({ code }) =>
    onJoin(code).catch(error =>
      setError('code', { type: 'server', message: formatError(error) }),
    ),
  );

  return (
    <TextField
      control={control}
      name="code"
      label={label}
      hint={hint}
      icon={KeyRound}
      placeholder={t('family.invite.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="join"
      onSubmitEditing={() => submit()}
      trailing={
        <TextButton
          label={t(
            formState.isSubmitting
              ? 'family.invite.joining'
              : 'family.invite.join',
          )}
          isDisabled={formState.isSubmitting}
          onPress={submit}
          className="px-4"
        />
      }
    />
  );
}
