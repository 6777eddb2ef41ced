import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export type PaywallReason =
  'scans' | 'recipes' | 'voice' | 'health' | 'family' | 'upgrade';

export type SharingParamList = {
  Family: undefined;
  ListDetails: { listId: string };
  Paywall: { reason: PaywallReason };
};

export const sharingRoutes = (
  <>
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
