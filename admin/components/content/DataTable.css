.data-table {
  overflow-x: auto;
}
.data-table table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
.data-table :is(th, td) {
  padding: 8px 24px 8px 0;
  text-align: start;
  white-space: nowrap;
}
.data-table :is(th, td):last-child {
  padding-right: 0;
}
.data-table td {
  height: 52px;
  border-top: 1px solid var(--hairline);
}
.data-table td[data-kind='text'] {
  min-width: 160px;
  white-space: normal;
}
.data-table :is([data-kind='number'], [data-kind='actions']) {
  text-align: end;
}
.data-table [data-kind='number'] {
  font-variant-numeric: tabular-nums;
}
