const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds case, width, Latin accents and kana, so that equivalent spellings compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'")
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .trim();
}
