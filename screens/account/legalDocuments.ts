export const LEGAL_DOCUMENTS = ['terms', 'privacy', 'credits'] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

export const PRIVACY_SECTIONS = [
  'account',
  'kitchen',
  'photos',
  'voice',
  'health',
  'sharing',
  'services',
  'logs',
  'phone',
  'choices',
] as const;

export const TERMS_SECTIONS = [
  'account',
  'safety',
  'health',
  'plans',
  'family',
  'content',
  'availability',
  'ending',
] as const;
