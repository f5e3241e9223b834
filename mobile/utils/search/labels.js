/** Splits "12 Maple Street, Demo Town" into "12 Maple Street" and "Demo Town". */
export function splitAddressLabel(label) {
  const [title, ...otherParts] = label.split(', ');
  return { title, subtitle: otherParts.join(', ') };
}
