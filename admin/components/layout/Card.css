.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  padding: var(--gutter);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}
.card-heading {
  flex: 1 1 200px;
}
.card-heading h2 {
  font-size: 1.0625rem;
}
