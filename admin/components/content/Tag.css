.tag {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--pill-radius);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
