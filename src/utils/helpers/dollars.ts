const WHOLE_DOLLARS_PATTERN =
  /^\$?\s*(\d+|\d{1,3}(?:[,\s]\d{3})+)(?:\.0{0,2})?$/;
const DIRECTION_MARKS_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** Returns "25,000" for 25000 or "25000". */
export function groupThousands(digits: number | string): string {
  return String(digits).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns null for blank `text`, and undefined if `text` is not a whole number of dollars. */
export function parseDollars(text: string): number | null | undefined {
  const visibleText = text.replace(DIRECTION_MARKS_PATTERN, '').trim();
  if (visibleText === '') {
    return null;
  }
  const digits = WHOLE_DOLLARS_PATTERN.exec(visibleText)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** Regroups digits after a keystroke. A paste keeps its commas, so "25,50" is not read as 2,550. */
export function formatTypedDollars(text: string, previousText: string): string {
  const amountText = text.replace(/^\s*\$\s*/, '');
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  const digits = isKeystroke ? amountText.replace(/,/g, '') : amountText;
  return /^\d*$/.test(digits) ? groupThousands(digits) : amountText;
}
