/** A dispute as its driver and host see it. */
export function serializeDispute(dispute) {
  const { id, bookingId, status, reason, note, photoId, decisionNote } = dispute;
  // Inside a booking's row the dispute is JSON, where a time has the database session's offset.
  const createdAt = new Date(dispute.createdAt);
  return { id, bookingId, status, reason, note, photoId, decisionNote, createdAt };
}

export function serializeQueuedDispute(dispute) {
  return {
    ...serializeDispute(dispute),
    listingId: dispute.listingId,
    listingTitle: dispute.listingTitle,
    listingPhotoIds: dispute.listingPhotoIds,
    driverId: dispute.driverId,
    driverName: dispute.driverName,
    driverDisputeCount: dispute.driverDisputeCount,
    hostId: dispute.hostId,
    hostName: dispute.hostName,
    start: dispute.start,
    end: dispute.end,
    timeZone: dispute.timeZone,
    totalCents: dispute.totalCents,
    pointsUsed: dispute.pointsUsed,
    currency: dispute.currency,
  };
}
