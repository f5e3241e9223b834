.street-map.leaflet-container {
  flex: 1;
  min-height: 300px;
  border-radius: var(--inner-radius);
  background: var(--map-land);
  font-family: inherit;
  isolation: isolate;
}
.street-map .leaflet-popup-content p {
  margin: 2px 0 0;
}
.street {
  stroke: var(--card);
}
.street-motorway,
.street-trunk,
.street-primary {
  stroke: var(--map-major-road);
}
.street-label {
  position: absolute;
  color: var(--unknown);
  font-size: 11px;
  font-weight: 500;
  white-space: nowrap;
  translate: -50% -50%;
}
