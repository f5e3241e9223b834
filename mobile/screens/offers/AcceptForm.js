import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import {
  ESCROW_POINTS,
  HOLD_DURATION_MS,
  MIN_POINTS_TO_ACCEPT,
} from '@curbloop/domain/offers/limits.js';
import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { Field } from '../../components/controls/Field.js';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useAcceptOffer } from '../../hooks/offers/useOffers.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useVehiclesQuery } from '../../hooks/vehicles/useVehicles.js';
import { formatCount, formatDuration } from '../../utils/format.js';
import { listVehicleOptions } from '../../utils/vehicles/vehicleOptions.js';

const HOLD_TEXT = `A handoff ends ${formatDuration(HOLD_DURATION_MS)} after you accept`;
const WARNING_MESSAGES = {
  leaves_after_hold: `${HOLD_TEXT}, which is before this driver leaves. Accept a little later.`,
  arrives_after_hold: `${HOLD_TEXT}, and your drive takes longer than that.`,
  arrives_after_leave: "You'd arrive after this driver plans to leave, so they may not wait.",
};

function PointsRequirement({ spendablePoints }) {
  const label = `Need ${MIN_POINTS_TO_ACCEPT} points`;
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`Accept: ${label}`}
        icon="lock-closed-outline"
        disabled
      />
      <AppText variant="secondary" isCentered>
        You have {formatCount(spendablePoints, 'point')} to spend. Report an empty spot to earn{' '}
        {POINTS_AWARDS.report}, or hand over your own to earn {COMPLETION_POINTS}.
      </AppText>
    </>
  );
}

/** @param {string | null} props.warning The result of `findAcceptWarning`. */
export function AcceptForm({ offerId, warning }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { spendablePoints } = useCurrentUser();
  const { data: vehicles } = useVehiclesQuery();
  const [vehicleId, setVehicleId] = useState();
  const acceptOffer = useAcceptOffer(offerId, openOffer);

  function openOffer() {
    navigation.navigate('Offer', { offerId }, { merge: true });
  }

  // The map's sheet closes behind the editor, so the editor returns to the offer's own screen.
  function addVehicle() {
    openOffer();
    navigation.navigate('VehicleEditor');
  }

  // The balance can drop by the escrow before the response to the accept arrives.
  if (spendablePoints < MIN_POINTS_TO_ACCEPT && !acceptOffer.isPending) {
    return <PointsRequirement spendablePoints={spendablePoints} />;
  }
  return (
    <>
      {vehicles?.length === 0 && (
        <ListRow
          icon="add-circle-outline"
          title="Add your vehicle"
          subtitle="So the driver can recognise you"
          onPress={addVehicle}
        />
      )}
      {vehicles?.length > 1 && (
        <Field label="You're driving">
          <ChipGroup
            label="Vehicle"
            options={listVehicleOptions(vehicles)}
            value={vehicleId ?? vehicles[0].id}
            onChange={setVehicleId}
          />
        </Field>
      )}
      {warning && <Notice tone="warning" icon="time-outline" message={WARNING_MESSAGES[warning]} />}
      {isOnline ? <ErrorNotice error={acceptOffer.error} /> : <OfflineNotice action="accept" />}
      <Button
        label="Accept"
        disabled={!isOnline}
        isLoading={acceptOffer.isPending}
        onPress={() => acceptOffer.mutate(vehicleId)}
      />
      <AppText variant="caption" isCentered>
        Costs {ESCROW_POINTS} points, refunded if the driver cancels or time runs out. You get the
        exact spot once you accept.
      </AppText>
    </>
  );
}
