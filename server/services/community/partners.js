import { parseVoucherCodes } from '@curbloop/domain/community/vouchers.js';
import { NotFoundError } from '@curbloop/domain/errors.js';
import {
  insertPartner,
  lockPartner,
  selectActivePartners,
  selectPartnersWithCodeCounts,
  selectPartnerWithCodeCounts,
  updatePartner,
} from '../../db/community/partners.js';
import { deleteUnissuedCodes, insertCodes } from '../../db/community/vouchers.js';
import { lockRequestingUser } from '../accounts/users.js';
import { recordStaffAction } from '../moderation/auditLog.js';
import { runInTransaction } from '../transaction.js';

/** Every change to a partner or its codes holds this lock. */
export async function lockExistingPartner(transaction, partnerId) {
  const partner = await lockPartner(transaction.db, partnerId);
  if (!partner) throw new NotFoundError('partner', partnerId);
  return partner;
}

function recordPartnerAction(transaction, { staff, partner, action, detail }) {
  return recordStaffAction(transaction, {
    staffId: staff.id,
    action,
    targetType: 'partner',
    targetId: partner.id,
    note: `${partner.name}: ${detail}`,
  });
}

function describeTerms({ description, pointsCost, isActive }) {
  return `${description}, ${pointsCost} points, ${isActive ? 'active' : 'inactive'}`;
}

export async function listActivePartners(context) {
  return { items: await selectActivePartners(context.db) };
}

export async function listAllPartners(context) {
  return { items: await selectPartnersWithCodeCounts(context.db) };
}

export function createPartner(context, staff, input) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, staff.id);
    const partner = await insertPartner(transaction.db, input);
    const detail = describeTerms(partner);
    await recordPartnerAction(transaction, { staff, partner, action: 'create', detail });
    return selectPartnerWithCodeCounts(transaction.db, partner.id);
  });
}

export function editPartner(context, staff, partnerId, changes) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, staff.id);
    const currentPartner = await lockExistingPartner(transaction, partnerId);
    const partner = await updatePartner(transaction.db, { ...currentPartner, ...changes });
    const detail = describeTerms(partner);
    await recordPartnerAction(transaction, { staff, partner, action: 'update', detail });
    return selectPartnerWithCodeCounts(transaction.db, partnerId);
  });
}

export function addCodes(context, staff, partnerId, pastedText) {
  const codes = parseVoucherCodes(pastedText);
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, staff.id);
    const partner = await lockExistingPartner(transaction, partnerId);
    const addedCount = await insertCodes(transaction.db, partnerId, codes);
    const detail = `${addedCount} added`;
    await recordPartnerAction(transaction, { staff, partner, action: 'add_codes', detail });
    return { addedCount, duplicateCount: codes.length - addedCount };
  });
}

export function removeUnissuedCodes(context, staff, partnerId) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, staff.id);
    const partner = await lockExistingPartner(transaction, partnerId);
    const removedCount = await deleteUnissuedCodes(transaction.db, partnerId);
    const detail = `${removedCount} removed`;
    await recordPartnerAction(transaction, { staff, partner, action: 'remove_codes', detail });
    return { removedCount };
  });
}
