import { ItemFormScreen } from '../../screens/pantry/ItemFormScreen';
import type { PantryDraft } from '../../utils/pantryDraft';
import { Stack } from '../stack';

export type PantryParamList = {
  /** Edits `itemId`, or adds an item that starts from `draft`. */
  ItemForm: { itemId?: string; draft?: Partial<PantryDraft> } | undefined;
};

export const pantryRoutes = (
  <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
);
