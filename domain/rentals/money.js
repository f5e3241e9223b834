import currencyCodes from 'currency-codes';

const TYPED_PRICE = /^([^\d.,-]*)([\d.,](?:[\d.,'’ ]*[\d.,])?)(\D*)$/;
const DECIMAL_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’ ]\d{3})+([.,]\d*)?$/;
const CURRENCY_SYMBOL = /\p{Sc}/u;

/** From ISO 4217, because `Intl` disagrees with it for HUF, IDR and COP. */
function getDecimalCount(currency) {
  return currencyCodes.code(currency).digits;
}

/** 100 for USD, 1 for JPY and 1000 for KWD. */
export function getMinorUnitsPerMajor(currency) {
  return 10 ** getDecimalCount(currency);
}

/**
 * @param {number} amountCents An integer in the minor units of `currency`.
 * @param {string} [options.locale] The default is the device's.
 * @param {boolean} [options.isCompact] Omits the decimals of a whole amount: $3 for $3.00.
 */
export function formatMoney(amountCents, currency, { locale, isCompact = false } = {}) {
  const amount = amountCents / getMinorUnitsPerMajor(currency);
  const decimalCount = isCompact && Number.isInteger(amount) ? 0 : getDecimalCount(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(amount);
}

export function getCurrencySymbol(currency) {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .format(0)
    .replace(/[\d.]/g, '')
    .trim();
}

/** The text that a price field starts with. `parsePrice` reads it back exactly. */
export function formatPriceInput(amountCents, currency) {
  return (amountCents / getMinorUnitsPerMajor(currency)).toFixed(getDecimalCount(currency));
}

/**
 * Reads a typed price, with either decimal separator and an optional symbol or code of `currency`.
 *
 * @returns {{ amountCents: number } | { errorCode: 'not_a_number' | 'wrong_currency' |
 *   'thousands_separator' | 'too_many_decimals' }}
 */
export function parsePrice(text, currency) {
  const [, prefix, number, suffix] = text.normalize('NFKC').match(TYPED_PRICE) ?? [];
  if (number === undefined) return { errorCode: 'not_a_number' };

  const unit = `${prefix}${suffix}`.trim().toUpperCase();
  if (!['', currency, getCurrencySymbol(currency).toUpperCase()].includes(unit)) {
    const isCurrency = CURRENCY_SYMBOL.test(unit) || currencyCodes.code(unit);
    return { errorCode: isCurrency ? 'wrong_currency' : 'not_a_number' };
  }

  const decimalCount = getDecimalCount(currency);
  const [, whole, fraction = ''] = number.match(DECIMAL_NUMBER) ?? [];
  const fitsCurrency = whole !== undefined && fraction.length <= decimalCount;
  if (!fitsCurrency && GROUPED_NUMBER.test(number)) return { errorCode: 'thousands_separator' };
  if (whole === undefined) return { errorCode: 'not_a_number' };
  if (/[1-9]/.test(fraction.slice(decimalCount))) return { errorCode: 'too_many_decimals' };

  // Joining the digits avoids binary rounding: 4.35 * 100 is 434.99999999999994.
  return { amountCents: Number(whole + fraction.padEnd(decimalCount, '0').slice(0, decimalCount)) };
}
