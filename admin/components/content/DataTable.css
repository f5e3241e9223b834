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
/* Each row becomes a list of labelled values, so that no column is out of view. */
@media (max-width: 800px) {
  .data-table thead,
  .data-table td:empty {
    display: none;
  }
  .data-table tr {
    display: grid;
    gap: 6px;
    padding: 12px 0;
  }
  .data-table tr + tr {
    border-top: 1px solid var(--hairline);
  }
  .data-table td[data-header] {
    position: relative;
    min-width: 0;
    height: auto;
    padding: 0 0 0 88px;
    border: none;
    text-align: start;
    white-space: normal;
  }
  .data-table td:not([data-kind='actions'])::before {
    content: attr(data-header);
    position: absolute;
    left: 0;
    color: var(--secondary);
  }
  .data-table td[data-kind='actions'] {
    padding: 0;
    text-align: end;
  }
}
