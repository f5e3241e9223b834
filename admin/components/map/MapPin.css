.map-pin {
  display: grid;
  place-items: center;
  width: max-content;
  min-width: 32px;
  height: 32px;
  padding: 0 5px;
  border: 2px solid var(--pin-border);
  border-radius: var(--pill-radius);
  color: var(--on-primary);
  background: var(--primary);
  box-shadow: var(--button-shadow);
  font-size: 12px;
  font-weight: 700;
}
.map-pin svg {
  font-size: 18px;
}
.map-pin-blue {
  background: var(--blue);
}
.map-pin-green {
  background: var(--green);
}
.map-pin-yellow {
  color: var(--title);
  background: var(--yellow);
}
.map-pin-red {
  background: var(--red);
}
.map-pin-grey {
  background: var(--unknown);
}
