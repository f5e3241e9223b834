export function serializeStreet({ name, roadClass, polyline }) {
  return { name, roadClass, polyline };
}

export function serializePublicLot({ id, name, street, lat, lng, hasFee, capacity }) {
  return { id, name, street, lat, lng, hasFee, capacity };
}

export function serializeGeocodeResult({
  label,
  lat,
  lng,
  type,
  street,
  houseNumber = null,
  isHouseNumberMissing = false,
}) {
  return { label, lat, lng, type, street, houseNumber, isHouseNumberMissing };
}
