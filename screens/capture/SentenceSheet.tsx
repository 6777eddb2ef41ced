import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Input } from '../../components/Input';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { MAX_TRANSCRIPT_LENGTH } from './useDictation';

/** Takes the sentence from the keyboard. Closing the sheet keeps the text. */
export function SentenceSheet({
  onSubmit,
  ...props
}: SheetControlProps & { onSubmit(sentence: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submit(): void {
    const sentence = text.trim();
    if (sentence === '') {
      setError(t('capture.voice.sentenceRequired'));
    } else if ([...sentence].length > MAX_TRANSCRIPT_LENGTH) {
      setError(t('capture.voice.sentenceTooLong'));
    } else {
      props.onClose();
      onSubmit(sentence);
    }
  }

  // The input is uncontrolled: a sheet's content renders a frame late, which breaks composition.
  return (
    <Sheet {...props} title={t('capture.voice.type')}>
      <Field
        label={t('capture.voice.sentence')}
        hint={t('capture.voice.example')}
        error={error}
      >
        <Input
          label={t('capture.voice.sentence')}
          defaultValue={text}
          hasError={Boolean(error)}
          autoFocus
          returnKeyType="done"
          onChangeText={value => {
            setText(value);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
      </Field>
      <Button label={t('capture.voice.submit')} onPress={submit} />
    </Sheet>
  );
}
