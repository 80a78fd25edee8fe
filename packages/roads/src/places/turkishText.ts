const TURKISH_ALPHABET = "aAbBcCçÇdDeEfFgGğĞhHıIiİjJkKlLmMnNoOöÖpPrRsSşŞtTuUüÜvVyYzZ";

/**
 * Folds `text` to lower case without diacritics, with single spaces between words.
 * NFD leaves the dotless "ı" unchanged, so it is mapped separately.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ı/g, "i")
    .replace(/\s+/g, " ")
    .trim();
}

function getLetterRank(letter: string): number {
  return Math.floor(TURKISH_ALPHABET.indexOf(letter) / 2);
}

/** Compares in Turkish alphabetical order. `Intl.Collator` depends on the device's locale data. */
export function compareTurkishText(left: string, right: string): number {
  const sharedLength = Math.min(left.length, right.length);
  for (let index = 0; index < sharedLength; index += 1) {
    const difference = getLetterRank(left.charAt(index)) - getLetterRank(right.charAt(index));
    if (difference !== 0) return difference;
  }
  return left.length - right.length;
}
