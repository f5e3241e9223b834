import { addCodesSchema, createPartnerSchema } from '@curbloop/domain/community/vouchers.js';
import { ActionButton } from '../../components/controls/ActionButton.jsx';
import { CheckboxField, TextField } from '../../components/controls/TextField.jsx';
import { formatCount } from '../../utils/format.js';

function PartnerFields() {
  return (
    <>
      <TextField name="name" label="Name" />
      <TextField
        name="description"
        label="What a voucher gives"
        hint="For example, “2 hours free”."
      />
      <TextField name="address" label="Address (optional)" />
      <TextField name="pointsCost" label="Cost in points" type="number" />
      <CheckboxField name="isActive" label="Show in the app" />
    </>
  );
}

function describeAddedCodes({ addedCount, duplicateCount }) {
  const skipped = duplicateCount > 0 ? `, ${formatCount(duplicateCount, 'duplicate')} skipped` : '';
  return `${formatCount(addedCount, 'code')} added${skipped}`;
}

export function AddPartnerButton() {
  return (
    <ActionButton
      label="Add partner"
      title="Add a partner"
      path="/moderation/partners"
      schema={createPartnerSchema}
      defaultValues={{ isActive: true }}
      describeSuccess={() => 'Partner added. It needs codes before users can redeem.'}
    >
      <PartnerFields />
    </ActionButton>
  );
}

export function PartnerActions({ partner }) {
  const path = `/moderation/partners/${partner.id}`;
  return (
    <>
      {partner.availableCodeCount > 0 && (
        <ActionButton
          label="Remove codes"
          variant="destructive"
          title={`Remove the unredeemed codes of ${partner.name}?`}
          description="Users keep the codes that they have already redeemed."
          method="DELETE"
          path={`${path}/codes`}
          describeSuccess={({ removedCount }) => `${formatCount(removedCount, 'code')} removed`}
        />
      )}
      <ActionButton
        label="Add codes"
        variant="text"
        title={`Add codes for ${partner.name}`}
        path={`${path}/codes`}
        schema={addCodesSchema}
        describeSuccess={describeAddedCodes}
      >
        <TextField
          name="codes"
          label="Voucher codes"
          hint="One code per line. Blank lines, extra spaces and duplicates are skipped."
          rows={8}
          spellCheck={false}
        />
      </ActionButton>
      <ActionButton
        label="Edit"
        confirmLabel="Save"
        variant="text"
        title={`Edit ${partner.name}`}
        description="Vouchers that are already redeemed keep their terms."
        method="PATCH"
        path={path}
        schema={createPartnerSchema}
        defaultValues={partner}
        describeSuccess={() => 'Partner saved'}
      >
        <PartnerFields />
      </ActionButton>
    </>
  );
}
