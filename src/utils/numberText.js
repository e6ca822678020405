import {phoneLanguage} from '../services/device/locale';

// Adding 0 turns -0, which would be written with its sign, into 0.
export const numberText = (value, decimals = 0) =>
  (value + 0).toLocaleString(phoneLanguage(), {
    minimumFractionDigits: decimals,
    maximumFractionDigits: 2,
  });

export const moneyText = (amount, currency) =>
  `${numberText(amount, 2)} ${currency}`;
