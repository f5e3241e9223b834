.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--inner-radius);
  font-size: 0.875rem;
  text-align: start;
}
