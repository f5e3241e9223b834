.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 0.5em;
  font-family: var(--wordmark-font);
  font-weight: 600;
  letter-spacing: 0.5px;
  white-space: nowrap;
}
.wordmark img {
  width: 1.6em;
  border: 2px solid var(--on-primary);
  border-radius: 50%;
}
