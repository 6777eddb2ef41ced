import {
  createErrorResponse,
  createTestPhone,
} from '../test-utils/createTestPhone';
import { restorePurchases, submitStoreReceipt } from './billing';

/** Each receipt names the tier that the server answers with, or is `foreign`. */
async function signInWithReceipts(receipts, isAvailable = true) {
  const phone = createTestPhone();
  const submittedReceipts = [];
  phone.services.billing = {
    status: async () => ({ isAvailable, receipt: receipts[0] ?? null }),
    restore: async () => receipts,
  };
  const { store } = await phone.signIn();
  phone.server.intercept = async request => {
    const { receipt } = await request.json();
    submittedReceipts.push(receipt);
    return receipt === 'foreign'
      ? createErrorResponse(409, 'purchase_already_used')
      : Response.json({ tier: receipt, ownTier: receipt, expiresAt: null });
  };
  return { store, services: phone.services, submittedReceipts };
}

beforeEach(() => jest.useFakeTimers());

describe('restorePurchases', () => {
  test.each([
    [[], 'nothingToRestore'],
    [['free'], 'nothingToRestore'],
    [['premium'], 'restored'],
    [['foreign', 'family'], 'restored'],
  ])('resolves %j to %s', async (receipts, expected) => {
    const { store } = await signInWithReceipts(receipts);

    expect(await store.dispatch(restorePurchases())).toBe(expected);
  });

  test('reports that there is no store', async () => {
    const { store } = await signInWithReceipts([], false);

    expect(await store.dispatch(restorePurchases())).toBe('unavailable');
  });

  test("rejects when the only receipt is another account's", async () => {
    const { store } = await signInWithReceipts(['foreign']);

    await expect(store.dispatch(restorePurchases())).rejects.toMatchObject({
      code: 'purchase_already_used',
    });
  });
});

describe('submitStoreReceipt', () => {
  test.each([[[]], [['premium']]])('sends the receipts %j', async receipts => {
    const { store, submittedReceipts } = await signInWithReceipts(receipts);

    await store.dispatch(submitStoreReceipt());

    expect(submittedReceipts).toEqual(receipts);
  });

  test("does not report another account's receipt as a crash", async () => {
    const { store, services } = await signInWithReceipts(['foreign']);

    await store.dispatch(submitStoreReceipt());

    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });
});
