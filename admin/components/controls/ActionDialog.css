.action-dialog {
  width: 520px;
  padding: 28px;
  border: none;
  border-radius: 20px;
  color: inherit;
  box-shadow: var(--floating-shadow);
  font-size: 0.9375rem;
  text-align: start;
  white-space: normal;
  overflow-wrap: anywhere;
}
.action-dialog::backdrop {
  background: var(--backdrop);
}
.action-dialog form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.action-dialog form > :last-child {
  justify-content: end;
}
