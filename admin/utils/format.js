export function formatNumber(value) {
  return value.toLocaleString();
}

export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatMeters(meters) {
  return `${formatNumber(meters)} m`;
}

export function formatDate(time) {
  return new Date(time).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

export function formatTime(time) {
  return new Date(time).toLocaleTimeString(undefined, { timeStyle: 'short' });
}

export function formatDateTime(time) {
  return new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

export function formatPeriod({ start, end, timeZone }) {
  const options = { dateStyle: 'medium', timeStyle: 'short', timeZone };
  return new Intl.DateTimeFormat(undefined, options).formatRange(new Date(start), new Date(end));
}
