export function serializePayoutAccount(account) {
  if (!account) return { status: 'missing' };
  return { status: account.isReady ? 'ready' : 'incomplete' };
}

export function serializeQueuedPayment({ sequence, holdReason, ...payment }) {
  return payment;
}
