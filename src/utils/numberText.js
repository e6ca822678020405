import {phoneLanguage} from '../services/device/locale';

export const numberText = (value, decimals = 0) =>
  value.toLocaleString(phoneLanguage(), {
    minimumFractionDigits: decimals,
    maximumFractionDigits: 2,
  });

export const moneyText = (amount, currency) =>
  `${numberText(amount, 2)} ${currency}`;
