import DateTimePicker from '@react-native-community/datetimepicker';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { DatePickerProps, LocalFile, Pickers } from '../types';
import { moveToTemporaryDirectory } from './temporaryFiles';

const MAX_PHOTO_SIDE_PIXELS = 4096;

/** Uses the system's photo picker, which needs no permission. */
async function pickPhoto(): Promise<LocalFile | null> {
  // A quality below 1 makes the library re-encode HEIC photos as JPEG.
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    quality: 0.9,
    maxWidth: MAX_PHOTO_SIDE_PIXELS,
    maxHeight: MAX_PHOTO_SIDE_PIXELS,
  });
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(`The photo picker failed with errorCode=${errorCode}.`);
  }
  return moveToTemporaryDirectory(
    asset.type === 'image/png'
      ? { uri: asset.uri, name: 'photo.png', type: 'image/png' }
      : { uri: asset.uri, name: 'photo.jpg', type: 'image/jpeg' },
  );
}

async function pickPdf(): Promise<LocalFile | null> {
  try {
    const [{ uri }] = await pick({ type: [types.pdf] });
    return await moveToTemporaryDirectory({
      uri,
      name: 'document.pdf',
      type: 'application/pdf',
    });
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

function DatePicker({
  value,
  languageTag,
  onSelect,
  onCancel,
}: DatePickerProps) {
  // Android resets its open dialog to `value` whenever a callback prop changes identity.
  const callbacks = useRef({ onSelect, onCancel });
  useLayoutEffect(() => {
    callbacks.current = { onSelect, onCancel };
  });
  const handleChange = useCallback(
    (_event: unknown, date: Date) => callbacks.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      locale={languageTag}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

export const pickers: Pickers = { pickPhoto, pickPdf, DatePicker };
