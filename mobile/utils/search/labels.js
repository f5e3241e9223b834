/** Splits "12 Maple Street, Demo Town" into "12 Maple Street" and "Demo Town". */
export function splitAddressLabel(label) {
  const [title, ...otherParts] = label.split(', ');
  return { title, subtitle: otherParts.join(', ') };
}

/** @param {{ label?: string }} [destination] A search result, or a bare position. */
export function getDestinationTitle(destination) {
  if (!destination) return null;
  return destination.label ? splitAddressLabel(destination.label).title : 'Chosen place';
}
