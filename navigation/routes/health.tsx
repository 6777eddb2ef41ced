import { CheckupFormScreen } from '../../screens/health/CheckupFormScreen';
import { CheckupPhotoScreen } from '../../screens/health/CheckupPhotoScreen';
import { CheckupScanScreen } from '../../screens/health/CheckupScanScreen';
import { CheckupScreen } from '../../screens/health/CheckupScreen';
import { HealthScreen } from '../../screens/health/HealthScreen';
import { Stack } from '../stack';

/** Params name records by ID, which keeps health values out of the navigation state. */
export type HealthParamList = {
  /** `isAdding` opens the sheet that adds a checkup. */
  Health: { isAdding: boolean } | undefined;
  Checkup: { checkupId: string };
  CheckupForm: { checkupId: string } | undefined;
  CheckupPhoto: undefined;
  /** The progress of a scan, and then its review. */
  CheckupScan: { scanId: string };
};

export const healthRoutes = (
  <>
    <Stack.Screen name="Health" getComponent={() => HealthScreen} />
    <Stack.Screen name="Checkup" getComponent={() => CheckupScreen} />
    <Stack.Screen name="CheckupForm" getComponent={() => CheckupFormScreen} />
    <Stack.Screen name="CheckupPhoto" getComponent={() => CheckupPhotoScreen} />
    <Stack.Screen name="CheckupScan" getComponent={() => CheckupScanScreen} />
  </>
);
