import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/mini';

import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { useShowFormError } from '../hooks/useShowFormError';
import { inviteCodeSchema } from '../utils/inviteCode';
import { FieldError } from './Field';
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
  const isTextLarge = useIsTextLarge();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const showError = useShowFormError(setError, {
    code_not_found: 'code',
    family_full: 'code',
    family_inactive: 'code',
    too_many_guests: 'code',
  });
  const submit = handleSubmit(({ code }) => onJoin(code).catch(showError));
  const formError = formState.errors.root?.message;
  const joinButton = (
    <TextButton
      label={t(
        formState.isSubmitting ? 'family.invite.joining' : 'family.invite.join',
      )}
      isDisabled={formState.isSubmitting}
      onPress={submit}
      className="px-4"
    />
  );

  return (
    <View className="gap-1.5">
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
        trailing={isTextLarge ? undefined : joinButton}
      />
      {formError ? <FieldError message={formError} /> : null}
      {isTextLarge && joinButton}
    </View>
  );
}
