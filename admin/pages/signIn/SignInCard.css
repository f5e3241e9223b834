.sign-in-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: var(--gutter);
  background: var(--header-gradient);
}
.sign-in-page .card {
  gap: var(--gutter);
  width: min(420px, 100%);
  padding: 40px 32px;
  text-align: center;
}
.sign-in-page h1 {
  color: var(--primary-dark);
  font-size: 1.75rem;
}
.sign-in-page .state-message {
  padding: 16px 0 0;
}
.sign-in-page .account-id {
  display: block;
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: var(--inner-radius);
  color: var(--title);
  background: var(--primary-faint);
  overflow-wrap: anywhere;
  user-select: all;
}
