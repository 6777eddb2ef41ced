import { useState } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectFood } from '../../store/catalog';
import { createDraft } from '../../utils/pantryDraft';
import { EditItemForm } from './EditItemForm';
import { NewItemForm } from './NewItemForm';

export function ItemFormScreen({ route: { params } }: ScreenProps<'ItemForm'>) {
  const food = useAppSelector(state =>
    selectFood(state, params?.draft?.foodId ?? null),
  );
  const [savedNames, setSavedNames] = useState<string[]>([]);

  if (params?.itemId) {
    return <EditItemForm key={params.itemId} itemId={params.itemId} />;
  }
  return (
    <NewItemForm
      key={savedNames.length}
      initialDraft={
        savedNames.length === 0
          ? createDraft(params?.draft ?? {}, food)
          : createDraft({})
      }
      previousName={savedNames.at(-1)}
      onAddAnother={name => setSavedNames([...savedNames, name])}
    />
  );
}
