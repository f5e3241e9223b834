.button {
  min-height: 44px;
  padding: 0 22px;
  border: 1.5px solid transparent;
  border-radius: var(--pill-radius);
  color: var(--primary);
  background: none;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background: var(--primary-faint);
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.button:disabled {
  cursor: progress;
}
.button-primary {
  color: var(--on-primary);
  background: var(--primary);
  box-shadow: var(--button-shadow);
}
.button-primary:hover {
  background: var(--primary-dark);
}
.button-secondary,
.button-destructive {
  border-color: currentcolor;
}
.button-destructive {
  color: var(--destructive);
}
td .button:not(dialog *) {
  padding: 0 10px;
  border-color: transparent;
}
