import { FormTextField } from '../../components/controls/TextField.js';
import { PayoutCard } from '../hosting/PayoutCard.js';

export function DetailsStep({ control }) {
  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="rules"
        label="Rules (optional)"
        placeholder="e.g. No vans. Keep the path clear."
        hint="Everyone can see these before they book."
      />
      <FormTextField
        multiline
        control={control}
        name="instructions"
        label="Arrival instructions (optional)"
        placeholder="Gate code, which side to park on…"
        hint="Private. A driver gets these once they have paid and can no longer cancel for free."
      />
      <PayoutCard />
    </>
  );
}
