import type { DraftItem, ScanJob } from '../services/api/generated';

export function createDraftItem(overrides = {}): DraftItem {
  return {
    name: 'Milk',
    foodId: 'milk',
    sourceText: 'WHL MILK',
    quantity: 1,
    unit: 'l',
    confidence: 0.95,
    ...overrides,
  };
}

export function createScanJob(overrides = {}): ScanJob {
  return {
    id: 'job',
    kind: 'receipt',
    state: 'ready',
    error: null,
    createdAt: new Date(2027, 0, 10, 12).toISOString(),
    draftItems: [createDraftItem()],
    skippedLines: [],
    purchaseDate: null,
    checkup: null,
    ...overrides,
  };
}
