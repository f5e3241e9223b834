.overview-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: var(--gutter);
  margin: -10px 0 8px;
}
.overview-figure {
  display: block;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}
.card.queue-tile {
  flex-direction: row;
  align-items: center;
  color: inherit;
  text-decoration: none;
}
.card.queue-tile:hover {
  box-shadow: var(--floating-shadow);
}
.queue-tile svg {
  width: 52px;
  height: 52px;
  padding: 13px;
  border-radius: 50%;
  overflow: visible;
}
