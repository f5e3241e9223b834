import { staffActionSchema } from '@curbloop/domain/moderation/auditLog.js';
import {
  caseFlagSchema,
  caseSchema,
  flaggedContentSchema,
  flagSchema,
} from '@curbloop/domain/moderation/flags.js';
import { moderatedListingSchema, moderatedUserSchema } from '@curbloop/domain/moderation/users.js';
import { calculateLevel } from '@curbloop/domain/points.js';

function pickSchemaFields(schema, row) {
  return Object.fromEntries(Object.keys(schema.shape).map((field) => [field, row[field]]));
}

/** The user who flags learns nothing about the author or the other flags. */
export function serializeFlag(flag, targetType) {
  return pickSchemaFields(flagSchema, { ...flag, targetType });
}

export function serializeCase(moderationCase) {
  return pickSchemaFields(caseSchema, moderationCase);
}

export function serializeCaseDetails({ moderationCase, content, flags }) {
  return {
    ...serializeCase(moderationCase),
    content: content ? pickSchemaFields(flaggedContentSchema, content) : null,
    flags: flags.map((flag) => pickSchemaFields(caseFlagSchema, flag)),
  };
}

export function serializeModeratedUser(user) {
  return pickSchemaFields(moderatedUserSchema, {
    ...user,
    level: calculateLevel(user.xp),
    isDeleted: user.deletedAt !== null,
  });
}

export function serializeModeratedListing(listing) {
  return pickSchemaFields(moderatedListingSchema, listing);
}

export function serializeUserHistory({ user, counts, cases, listings }) {
  return {
    ...serializeModeratedUser(user),
    counts,
    cases: cases.map(serializeCase),
    listings: listings.map(serializeModeratedListing),
  };
}

export function serializeStaffAction(staffAction) {
  return pickSchemaFields(staffActionSchema, staffAction);
}
