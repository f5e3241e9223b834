body {
  background: #2f276a;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  background: #fff;
}

[aria-modal] {
  max-width: 430px;
  margin: 0 auto;
}

#root .leaflet-container {
  height: 100%;
  background: #efede8;
}

.preview-marker > div {
  position: absolute;
  width: max-content;
}

.preview-street-name {
  position: absolute;
  color: #666;
  font: 10px system-ui;
  white-space: nowrap;
}
