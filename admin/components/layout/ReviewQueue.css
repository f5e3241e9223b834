.review-queue {
  display: grid;
  grid-template-columns: 280px minmax(0, 1fr);
  align-items: start;
  gap: var(--gutter);
}
.card.review-queue-list {
  position: sticky;
  top: 80px;
  gap: 2px;
  max-height: calc(100vh - 190px);
  padding: 8px;
  overflow-y: auto;
}
.review-queue-list a {
  padding: 10px 12px;
  border-radius: var(--inner-radius);
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
.review-queue-list a > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.review-queue-list a:hover {
  background: var(--background);
}
.review-queue-list a[aria-current='true'] {
  background: var(--primary-faint);
}
.review-queue-list a[aria-current='true'] strong {
  color: var(--primary);
}
@media (max-width: 1100px) {
  .review-queue {
    grid-template-columns: minmax(0, 1fr);
  }
  .card.review-queue-list {
    position: static;
    max-height: 220px;
  }
}
