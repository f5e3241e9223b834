function serializePartnerTerms({ id, name, description, address, pointsCost }) {
  return { id, name, description, address, pointsCost };
}

export function serializePartner(partner) {
  return { ...serializePartnerTerms(partner), isSoldOut: partner.isSoldOut };
}

/** Staff get counts only: a code has cash value, so only the user who redeems it can read it. */
export function serializeStaffPartner(partner) {
  const { isActive, availableCodeCount, redeemedCodeCount } = partner;
  return { ...serializePartnerTerms(partner), isActive, availableCodeCount, redeemedCodeCount };
}

export function serializeVoucher(voucher) {
  const { id, userId, partnerName, description, address, code, pointsCost, redeemedAt } = voucher;
  return { id, userId, partnerName, description, address, code, pointsCost, redeemedAt };
}
