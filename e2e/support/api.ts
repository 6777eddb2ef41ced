import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type {
  AuthResponse,
  Language,
  ListItemInput,
  PantryItem,
  PantryItemInput,
  PantryItemRecord,
  SyncState,
} from '../../services/api/generated';
import { addCalendarDays, getToday } from '../../utils/dates';

export const PASSWORD = 'ripely-demo';

export interface TestUser {
  uid: string;
  email: string;
  token: string;
}

export const getDateIn = (dayCount: number) =>
  addCalendarDays(getToday(), dayCount);

export const createEmail = () => `mika.${randomUUID().slice(0, 8)}@example.com`;

/** Arranges and inspects server state without the app. */
export function createApiClient(request: APIRequestContext) {
  async function send<Response>(
    user: TestUser | null,
    method: string,
    path: string,
    data?: unknown,
  ): Promise<Response> {
    const headers: Record<string, string> = user
      ? { Authorization: `Bearer ${user.token}` }
      : {};
    const response = await request.fetch(`/api${path}`, {
      method,
      headers,
      data,
    });
    await expect(response).toBeOK();
    return response.status() === 204
      ? (undefined as Response)
      : response.json();
  }

  async function authenticate(path: string, data: unknown): Promise<TestUser> {
    const { token, profile } = await send<AuthResponse>(
      null,
      'POST',
      path,
      data,
    );
    return { token, uid: profile.uid, email: profile.email };
  }

  const getSyncState = (user: TestUser) =>
    send<SyncState>(user, 'GET', '/sync');

  return {
    send,
    getSyncState,
    signUp: ({ displayName = 'Mika', language = 'en' as Language } = {}) =>
      authenticate('/auth/signup', {
        email: createEmail(),
        password: PASSWORD,
        displayName,
        language,
      }),
    /** Signs in as a seeded user. */
    logIn: (name: string) =>
      authenticate('/auth/login', {
        email: `${name}@example.com`,
        password: PASSWORD,
      }),
    /** Reports a purchase to the store stand-in. A second call for `user` renews or ends the first. */
    purchasePlan: (
      user: TestUser,
      tier: 'premium' | 'family',
      expiresAt = '2100-01-01T00:00:00Z',
    ) =>
      send(user, 'POST', '/subscription/purchases', {
        receipt: JSON.stringify({ purchaseId: user.uid, tier, expiresAt }),
      }),
    async addPantryItems(
      user: TestUser,
      items: Partial<PantryItemInput>[],
    ): Promise<void> {
      const { pantryId } = await getSyncState(user);
      for (const item of items) {
        await send(user, 'PUT', `/pantries/${pantryId}/items/${randomUUID()}`, {
          name: 'Milk',
          foodId: null,
          quantity: 1,
          unit: 'piece',
          location: 'fridge',
          expiryDate: null,
          isExpiryEstimated: false,
          purchaseDate: getToday(),
          archiveDate: null,
          barcode: null,
          source: 'manual',
          status: 'active',
          updatedAt: new Date().toISOString(),
          ...item,
        } satisfies PantryItemInput);
      }
    },
    async addListItems(
      user: TestUser,
      items: Partial<ListItemInput>[],
    ): Promise<void> {
      const { defaultListId } = await getSyncState(user);
      for (const item of items) {
        await send(
          user,
          'PUT',
          `/lists/${defaultListId}/items/${randomUUID()}`,
          {
            name: 'Milk',
            foodId: null,
            quantity: null,
            unit: null,
            checked: false,
            fromRecipeId: null,
            fromRecipeTitle: null,
            updatedAt: new Date().toISOString(),
            ...item,
          } satisfies ListItemInput,
        );
      }
    },
    async listPantryItems(user: TestUser): Promise<PantryItem[]> {
      const { pantryId } = await getSyncState(user);
      const { records } = await send<{ records: PantryItemRecord[] }>(
        user,
        'GET',
        `/pantries/${pantryId}/items`,
      );
      return records.flatMap(record => record.item ?? []);
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
