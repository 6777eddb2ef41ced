import checkupUrl from '../../samples/checkup.jpg';
import fridgeUrl from '../../samples/fridge.jpg';
import englishReceiptUrl from '../../samples/receipt-en.jpg';
import frenchReceiptUrl from '../../samples/receipt-fr.jpg';
import japaneseReceiptUrl from '../../samples/receipt-ja.jpg';
import koreanReceiptUrl from '../../samples/receipt-ko.jpg';
import shortReceiptUrl from '../../samples/receipt-three-items.jpg';
import chineseReceiptUrl from '../../samples/receipt-zh.jpg';

export const SAMPLE_PHOTO_URLS = {
  'receipt-en.jpg': englishReceiptUrl,
  'receipt-ja.jpg': japaneseReceiptUrl,
  'receipt-zh.jpg': chineseReceiptUrl,
  'receipt-fr.jpg': frenchReceiptUrl,
  'receipt-ko.jpg': koreanReceiptUrl,
  'receipt-three-items.jpg': shortReceiptUrl,
  'fridge.jpg': fridgeUrl,
  'checkup.jpg': checkupUrl,
};

export type SamplePhotoName = keyof typeof SAMPLE_PHOTO_URLS;

/** The codes of the products that the development server seeds, and one that it does not. */
export const SAMPLE_BARCODES = {
  Milk: '4901234567894',
  Eggs: '4901234567900',
  Tofu: '4901234567917',
  Yogurt: '3012345678902',
  Kimchi: '8801234567893',
  'Soy sauce': '6901234567892',
  'Peanut butter (UPC-A)': '697929110035',
  'Chicken thighs (GS1)': '019402888703402331030012241526020510160126',
  'Unknown product': '4909999999998',
};

export const SAMPLE_SENTENCES: Record<string, string> = {
  'en-US': 'Two bottles of milk, six eggs and half a kilo of chicken',
  'ja-JP': '牛乳2本と卵6個と鶏もも肉500グラム',
  'zh-CN': '两瓶牛奶，六个鸡蛋和一斤鸡肉',
  'fr-FR': 'Deux bouteilles de lait, six œufs et un demi-kilo de poulet',
  'ko-KR': '우유 두 병하고 달걀 여섯 개하고 닭고기 500그램',
};
