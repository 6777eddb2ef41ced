export type PaywallReason =
  'scans' | 'recipes' | 'voice' | 'health' | 'family' | 'upgrade';

export type SharingParamList = {
  Family: undefined;
  Paywall: { reason: PaywallReason };
};

export const sharingRoutes = <></>;
