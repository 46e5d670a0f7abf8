import { badCell } from '../csv/badRows';
import { decodeText, isUnknown, readNumber } from '../csv/cells';
import { columnsFound } from './logColumns';

const LONGEST_NAME = 120;
// "$12.50", "12,50 €" and "CHF 12.50", as a spreadsheet shows money. The other signs are in UTF-8.
const CURRENCY_SIGN =
  /[A-Z]{0,2}\$|\b([A-Z]{3}|kr)\b|\xe2\x82[\xa0-\xbf]|\xc2[\xa3\xa5]/;

const amount = {
  read: (cell, decimalMark) =>
    readNumber(cell.replace(CURRENCY_SIGN, ''), decimalMark),
};

/** "41.8170 kwh" is energy, and "4 min" is none. */
const energy = {
  read: (cell, decimalMark) =>
    /min/i.test(cell)
      ? null
      : readNumber(cell.replace(/kwh/i, ''), decimalMark),
};

const text = name => ({
  read(cell) {
    const decoded = decodeText(cell);
    if (decoded === null) {
      throw badCell(name, cell, 'is not UTF-8. Save the file as “CSV UTF-8”');
    }
    return isUnknown(decoded)
      ? null
      : decoded
          .normalize()
          .replace(/[^!-\uffff]+|\s+/g, ' ')
          .slice(0, LONGEST_NAME);
  },
});

export const TIERS = ['tier1Kwh', 'tier2Kwh', 'tier3Kwh', 'tier4Kwh'];

// The owner's name and the invoice are never read.
const COLUMNS = {
  stationName: [text('SiteLocationName'), 'sitelocationname'],
  description: [text('Description'), 'description'],
  baseKwh: [energy, 'quantitybase'],
  ...Object.fromEntries(
    TIERS.map((tier, index) => [tier, [energy, `quantitytier${index + 1}`]]),
  ),
};
const TOTAL = { total: [amount, 'totalincvat'] };
const PARTS_OF_TOTAL = { total: [amount, 'totalexcvat'], tax: [amount, 'vat'] };

export function billsLayout(find) {
  const time = find('chargestartdatetime');
  const hasTotal = find('totalincvat');
  const hasCost = hasTotal || (find('totalexcvat') && find('vat'));
  return (
    time && {
      format: 'bills',
      time,
      car: { vin: find('vin') },
      isResting: () => false,
      columns: columnsFound(
        { ...COLUMNS, ...(hasTotal ? TOTAL : PARTS_OF_TOTAL) },
        find,
      ),
      problem: !hasCost && 'It lacks the column “Total Inc. VAT”.',
    }
  );
}
