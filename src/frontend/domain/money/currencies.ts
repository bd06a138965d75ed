import { data } from 'currency-codes';

interface Currency {
  code: string;
  name: string;
  /** ISO 4217 minor units: 2 for USD, 0 for JPY, 3 for KWD. */
  decimals: number;
}

// ISO 4217 also lists metals, funds and units of account, in which nobody keeps a budget.
const NOT_SPENDABLE = /^(X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NOT_SPENDABLE.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string): Currency | undefined => byCode.get(code);
