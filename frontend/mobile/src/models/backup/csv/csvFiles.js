// The columns of the two CSV files that are not simply a table.
import { PRICE_DECIMALS } from '@/utils/money';
import { moneyCell, textCell } from './csvText';

export const inspectionColumns = {
  car: textCell('carName'),
  vin_end: textCell('vinEnd'),
  created_utc: ({ createdAtMs }) => new Date(createdAtMs).toISOString(),
  item_no: ({ itemNo }) => itemNo,
  item: textCell('text'),
  status: textCell('status'),
  note: textCell('note'),
  photo: textCell('photoName'),
  report_id: textCell('id'),
};

export const comparisonColumns = {
  gasoline_price_per_l: ({ gasPricePerL }) =>
    Number(gasPricePerL.toFixed(PRICE_DECIMALS)),
  comparison_l_per_100km: ({ compareLPer100km }) =>
    Number(compareLPer100km.toFixed(3)),
  price_premium: moneyCell('premiumMinor'),
  currency: textCell('currency'),
};
