import type {
  CatalogFood,
  PantryItem,
  SyncState,
} from '../services/api/generated';

export function createFood(id, overrides = {}): CatalogFood {
  return {
    id,
    category: 'dairy',
    picture: 'glass_of_milk',
    unit: 'piece',
    location: 'fridge',
    allergens: [],
    ...overrides,
    names: { en: id, ja: id, zh: id, fr: id, ko: id, ...overrides.names },
    aliases: { en: [], ja: [], zh: [], fr: [], ko: [], ...overrides.aliases },
    shelfLifeDays: {
      fridge: null,
      freezer: null,
      pantry: null,
      other: null,
      ...overrides.shelfLifeDays,
    },
  };
}

export const MILK = createFood('milk', {
  names: { en: 'Milk', ja: '牛乳', fr: 'Lait' },
  aliases: { ja: ['ぎゅうにゅう'] },
  unit: 'l',
  shelfLifeDays: { fridge: 7, freezer: 90 },
});

export const RICE = createFood('rice', {
  names: { en: 'Rice' },
  unit: 'kg',
  location: 'pantry',
  shelfLifeDays: { pantry: 365 },
});

export function createPantryItem(overrides = {}): PantryItem {
  return {
    id: 'item',
    name: 'Milk',
    foodId: null,
    quantity: 1,
    unit: 'piece',
    location: 'fridge',
    expiryDate: null,
    isExpiryEstimated: false,
    purchaseDate: '2027-01-01',
    archiveDate: null,
    barcode: null,
    source: 'manual',
    status: 'active',
    addedBy: 'mika',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createContainer(id, overrides = {}) {
  return {
    id,
    kind: 'pantry',
    name: null,
    ownerType: 'user',
    ownerId: 'mika',
    revision: 0,
    readOnlyUntil: null,
    members: [],
    ...overrides,
  };
}

export function createSyncState(uid = 'mika'): SyncState {
  return {
    profile: {
      uid,
      email: `${uid}@example.com`,
      emailVerified: true,
      displayName: uid,
      language: 'en',
      reminderDays: 3,
      notificationsOn: true,
      tier: 'free',
      familyId: null,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
    entitlements: {
      hasPremium: false,
      scansLeft: 5,
      scanLimit: 5,
      recipesLeft: 3,
      recipeLimit: 3,
    },
    containers: [
      createContainer(`${uid}-pantry`, { ownerId: uid }),
      createContainer(`${uid}-list`, { kind: 'list', ownerId: uid }),
    ],
    pantryId: `${uid}-pantry`,
    defaultListId: `${uid}-list`,
    catalogVersion: '1',
  };
}
