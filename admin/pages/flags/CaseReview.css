.flagged-text {
  padding: 16px;
  border-radius: var(--inner-radius);
  color: var(--title);
  background: var(--background);
  font-size: 1rem;
}
