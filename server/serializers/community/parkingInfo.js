/** The pin has no author. It includes the text so that the cached map can show it offline. */
export function serializeParkingInfoPin(item) {
  const { id, lat, lng, category, text, photoIds, createdAt, editedAt } = item;
  return { id, lat, lng, category, text, photoIds, createdAt, editedAt };
}

export function serializeParkingInfo(item, viewer) {
  const isOwn = item.userId === viewer.id;
  return {
    ...serializeParkingInfoPin(item),
    ...(isOwn && { userId: item.userId }),
    hidden: item.hidden,
    isOwn,
  };
}
