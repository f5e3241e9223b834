.layer-toggle {
  min-height: 44px;
  padding: 0 18px;
  border: none;
  border-radius: var(--pill-radius);
  color: var(--body);
  background: var(--card);
  box-shadow: var(--card-shadow);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.layer-toggle[aria-pressed='true'] {
  color: var(--on-primary);
  background: var(--primary);
}
.zone {
  fill: currentcolor;
  fill-opacity: 0.14;
  stroke: currentcolor;
  stroke-width: 1;
  outline: none;
}
.zone-green {
  color: var(--green);
}
.zone-yellow {
  color: var(--yellow);
}
.zone-red {
  color: var(--red);
}
