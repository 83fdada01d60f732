const YEAR_FIRST_DATE = /(?:^|[^\d.,])(?:19|20)\d\d([-/])(\d\d?)\1(\d\d?)(?![.,]?\d)/;
const YEAR_LAST_DATE = /(?:^|[^\d.,])(\d\d?)([-/])(\d\d?)\2(?:19|20)\d\d(?![.,]?\d)/;

function isDayAndMonth(first: string | undefined, second: string | undefined): boolean {
  const smaller = Math.min(Number(first), Number(second));
  return smaller >= 1 && smaller <= 12 && Math.max(Number(first), Number(second)) <= 31;
}

/** Tells whether `text` holds a date with a four-digit year that would also parse as arithmetic. */
export function containsDate(text: string): boolean {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst !== null && isDayAndMonth(yearFirst[2], yearFirst[3])) return true;
  const yearLast = YEAR_LAST_DATE.exec(text);
  return yearLast !== null && isDayAndMonth(yearLast[1], yearLast[3]);
}
