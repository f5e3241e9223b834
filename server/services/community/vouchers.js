import { RuleError } from '@curbloop/domain/errors.js';
import { insertVoucher, issueNextCode, selectVoucherPage } from '../../db/community/vouchers.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { createPage } from '../pagination.js';
import { recordPoints } from '../points.js';
import { runInTransaction } from '../transaction.js';
import { lockExistingPartner } from './partners.js';

function assertRedeemable({ id, isActive, pointsCost }, expectedPointsCost = pointsCost) {
  if (!isActive) throw new RuleError('partner_inactive', `partner ${id} is inactive`);
  if (expectedPointsCost !== pointsCost) {
    throw new RuleError(
      'voucher_cost_changed',
      `expectedPointsCost must be ${pointsCost}; received ${expectedPointsCost}`,
      { pointsCost },
    );
  }
}

/** Issues one code and charges for it, or does neither. */
export function redeemVoucher(context, user, { partnerId, expectedPointsCost }) {
  const userId = user.id;
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, userId);
    const partner = await lockExistingPartner(transaction, partnerId);
    assertRedeemable(partner, expectedPointsCost);
    const issuedCode = await issueNextCode(transaction.db, partnerId);
    if (!issuedCode) throw new RuleError('voucher_sold_out', `partner ${partnerId} has no codes`);

    const voucher = await insertVoucher(transaction.db, {
      userId,
      codeId: issuedCode.id,
      partner,
      redeemedAt: context.clock.now(),
    });
    const delta = -partner.pointsCost;
    await recordPoints(transaction, { userId, delta, reason: 'voucher', refId: voucher.id });
    publishUserChange(transaction, userId, 'vouchers', voucher.id);
    return { ...voucher, code: issuedCode.code };
  });
}

export async function listVouchers(context, user, pageQuery) {
  return createPage(await selectVoucherPage(context.db, user.id, pageQuery), pageQuery.limit);
}
