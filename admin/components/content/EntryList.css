.entry-list > li {
  display: grid;
  gap: 2px;
  padding: 10px 0;
  border-top: 1px solid var(--hairline);
}
.entry-list > :last-child {
  padding-bottom: 0;
}
