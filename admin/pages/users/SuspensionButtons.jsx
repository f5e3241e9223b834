import { staffNoteSchema } from '@curbloop/domain/moderation/flags.js';
import { suspensionSchema } from '@curbloop/domain/moderation/users.js';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { TextField } from '../../components/controls/TextField.jsx';

const NOTE_HINT = 'Only staff see it, in the audit log.';

function SuspensionButton({ path, name, isSuspended, suspensionEffect, liftEffect }) {
  // The keys keep the open state of one dialog from carrying over to the other.
  return isSuspended ? (
    <ActionButton
      key="reinstate"
      label="Lift suspension"
      variant="secondary"
      title={`Lift the suspension of “${name}”?`}
      description={liftEffect}
      path={`${path}/reinstate`}
      schema={staffNoteSchema}
      describeSuccess={() => 'Suspension lifted'}
    >
      <TextField name="note" label="Note (optional)" hint={NOTE_HINT} rows={2} />
    </ActionButton>
  ) : (
    <ActionButton
      key="suspend"
      label="Suspend"
      variant="destructive"
      title={`Suspend “${name}”?`}
      description={suspensionEffect}
      path={`${path}/suspend`}
      schema={suspensionSchema}
      describeSuccess={() => `Suspended “${name}”`}
    >
      <TextField name="note" label="Reason" hint={NOTE_HINT} rows={2} />
    </ActionButton>
  );
}

export function UserSuspensionButton({ user }) {
  if (user.isDeleted) return null;
  return (
    <SuspensionButton
      path={`/moderation/users/${user.id}`}
      name={user.displayName}
      isSuspended={user.suspendedAt !== null}
      suspensionEffect="They can no longer post, accept offers or book. Their live offer is cancelled, their listings leave the map, and the upcoming bookings that they host are refunded."
      liftEffect="They can post and book again, and the listings that were suspended with them return."
    />
  );
}

export function ListingSuspensionButton({ listing }) {
  return (
    <SuspensionButton
      path={`/moderation/listings/${listing.id}`}
      name={listing.title}
      isSuspended={listing.suspendedAt !== null}
      suspensionEffect="It leaves the map and search, and its upcoming bookings are cancelled and refunded."
      liftEffect="Drivers can find it again if it is verified and its host has not paused it."
    />
  );
}
