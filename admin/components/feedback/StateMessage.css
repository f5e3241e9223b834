.state-message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 40px var(--gutter);
  text-align: center;
}
.state-message strong {
  font-size: 1.0625rem;
}
.state-message .button {
  margin-top: 10px;
}
.state-message-icon {
  display: flex;
  margin-bottom: 18px;
  padding: 15px;
  border-radius: 50%;
  color: var(--primary);
  background: var(--primary-light);
  box-shadow: 0 0 0 11px var(--primary-faint);
}
