.detail-list > div {
  display: flex;
  justify-content: space-between;
  gap: var(--gutter);
  padding: 9px 0;
  border-top: 1px solid var(--hairline);
  font-size: 0.875rem;
}
.detail-list > :last-child {
  padding-bottom: 0;
}
.detail-list dt {
  flex: none;
  color: var(--secondary);
}
.detail-list dd {
  color: var(--title);
  font-weight: 500;
  text-align: end;
  white-space: pre-wrap;
}
