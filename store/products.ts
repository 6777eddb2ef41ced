import { getErrorCode } from '../services/api/errors';
import {
  api,
  type BarcodeContents,
  type Product,
} from '../services/api/generated';
import { createDraft, type PantryDraft } from '../utils/pantryDraft';
import { selectFood } from './catalog';
import { UNCACHED } from './requestOptions';
import type { AppThunk } from './types';

interface BarcodeLookup {
  /** Has no name for an unknown code, and holds only what the code itself encodes. */
  draft: PantryDraft;
  /** True when the data needs the Open Food Facts credit. */
  isFromOpenFoodFacts: boolean;
}

const fetchProduct =
  (
    code: string,
  ): AppThunk<
    Promise<BarcodeContents & Partial<Omit<Product, keyof BarcodeContents>>>
  > =>
  async dispatch => {
    const { getProduct, parseBarcode } = api.endpoints;
    try {
      return await dispatch(getProduct.initiate({ code }, UNCACHED)).unwrap();
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
      return dispatch(parseBarcode.initiate({ code }, UNCACHED)).unwrap();
    }
  };

/** `code` is the scanner's text: a GTIN, or a GS1 code that may also hold a weight and a date. */
export const lookUpBarcode =
  (code: string): AppThunk<Promise<BarcodeLookup>> =>
  async (dispatch, getState) => {
    const product = await dispatch(fetchProduct(code));
    const draft = createDraft(
      {
        source: 'barcode',
        barcode: product.barcode,
        name: product.name,
        quantity: product.quantity ?? undefined,
        unit: product.unit ?? undefined,
        location: product.location ?? undefined,
        expiryDate: product.expiryDate,
      },
      selectFood(getState(), product.foodId ?? null),
    );
    return { draft, isFromOpenFoodFacts: product.source === 'open_food_facts' };
  };
