import { staffNoteSchema } from '@curbloop/domain/moderation/flags.js';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { TextField } from '../../components/controls/TextField.jsx';

const REMOVAL_EFFECTS = {
  report: 'The report stays off the map.',
  parking_info: 'The item leaves the map for good, and its photos are deleted.',
  listing: 'The listing is suspended, and its upcoming bookings are refunded.',
  offer: 'The offer is cancelled if it is still live, and a seeker gets their points back.',
  offer_seeker:
    'The handoff is cancelled if it is still live, and the leaver gets the held points.',
};

export function CaseDecision({ moderationCase: { id, targetType, content } }) {
  const keepLabel = content?.isHidden && targetType !== 'listing' ? 'Restore' : 'Keep';
  const noteField = (
    <TextField
      name="note"
      label="Note (optional)"
      hint="Only staff see it, in the audit log."
      rows={2}
    />
  );
  return (
    <>
      <ActionButton
        label="Remove"
        variant="destructive"
        title="Remove this content?"
        description={`${REMOVAL_EFFECTS[targetType]} The author is told, and loses any award that it earned.`}
        path={`/moderation/cases/${id}/remove`}
        schema={staffNoteSchema}
        describeSuccess={() => 'Content removed'}
      >
        {noteField}
      </ActionButton>
      <ActionButton
        label={keepLabel}
        title={`${keepLabel} this content?`}
        description="Its flags stop counting, and the same users cannot flag it again."
        path={`/moderation/cases/${id}/restore`}
        schema={staffNoteSchema}
        describeSuccess={() => 'Flags dismissed'}
      >
        {noteField}
      </ActionButton>
    </>
  );
}
