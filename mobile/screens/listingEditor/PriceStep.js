import {
  formatMoney,
  formatPriceInput,
  getCurrencySymbol,
  parsePrice,
} from '@curbloop/domain/rentals/money.js';
import { calculateHostEarnings } from '@curbloop/domain/rentals/pricing.js';
import { useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/controls/TextField.js';
import { AvailabilityField } from '../../components/hosting/AvailabilityField.js';
import { useHostTerms } from '../../hooks/hosting/useHostListings.js';
import { useConfig } from '../../hooks/useConfig.js';

const EXAMPLE_STAY_HOURS = 8;

function describeEarnings(priceText, currency, terms) {
  const { amountCents } = parsePrice(priceText, currency);
  if (!amountCents || !terms) return undefined;
  const earningsCents = calculateHostEarnings(
    amountCents * EXAMPLE_STAY_HOURS,
    terms.commissionPercent,
  );
  const feeText = terms.commissionPercent > 0 ? `, after our ${terms.commissionPercent}% fee` : '';
  return `A stay of ${EXAMPLE_STAY_HOURS} hours earns you ${formatMoney(earningsCents, currency)}${feeText}.`;
}

export function PriceStep({ control }) {
  const { currency } = useConfig();
  const terms = useHostTerms();
  const priceText = useWatch({ control, name: 'price' });
  const { field, fieldState } = useController({ control, name: 'availability' });

  return (
    <>
      <FormTextField
        control={control}
        name="price"
        label={`Price per hour (${getCurrencySymbol(currency)})`}
        placeholder={formatPriceInput(0, currency)}
        inputMode="decimal"
        hint={describeEarnings(priceText, currency, terms)}
      />
      <AvailabilityField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
