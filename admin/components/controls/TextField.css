.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field p:empty {
  display: none;
}
.field-error {
  color: var(--destructive);
  font-size: 0.875rem;
}
.text-input {
  min-height: 44px;
  padding: 10px 18px;
  border: none;
  border-radius: 22px;
  color: var(--title);
  background: var(--input);
}
.text-input::placeholder {
  color: var(--secondary);
}
.text-input[aria-invalid='true'] {
  outline: 2px solid var(--destructive);
  outline-offset: 0;
}
textarea.text-input {
  border-radius: var(--card-radius);
  resize: vertical;
}
.checkbox-field {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}
.checkbox-field input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
