import { BarcodeScreen } from '../../screens/capture/BarcodeScreen';
import { PhotoScreen } from '../../screens/capture/PhotoScreen';
import { ReviewScreen } from '../../screens/capture/ReviewScreen';
import { ScanScreen } from '../../screens/capture/ScanScreen';
import { VoiceScreen } from '../../screens/capture/VoiceScreen';
import type { PantryDraft } from '../../utils/pantryDraft';
import { Stack } from '../stack';

export type CaptureParamList = {
  Photo: { kind: 'receipt' | 'fridge' };
  Barcode: undefined;
  Voice: undefined;
  /** The progress of a receipt, fridge or voice scan, and then its review. */
  Scan: { scanId: string };
  /** Confirming deletes the `listItems` that the drafts came from. */
  Review: {
    drafts: PantryDraft[];
    listItems?: { listId: string; itemIdsByDraft: string[][] };
  };
};

export const captureRoutes = (
  <>
    <Stack.Screen name="Photo" getComponent={() => PhotoScreen} />
    <Stack.Screen name="Barcode" getComponent={() => BarcodeScreen} />
    <Stack.Screen name="Voice" getComponent={() => VoiceScreen} />
    <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
    <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
  </>
);
