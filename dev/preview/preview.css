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

.street {
  stroke: #fff;
}

.street-motorway,
.street-trunk,
.street-primary {
  stroke: #fde9b5;
}

.street-label {
  position: absolute;
  color: #666;
  font: 10px system-ui;
  white-space: nowrap;
  translate: -50% -50%;
}

.preview-notification {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10000;
  display: grid;
  gap: 2px;
  width: calc(100% - 16px);
  max-width: 420px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: white;
  box-shadow: 0 4px 16px rgb(0 0 0 / 30%);
  font: 14px system-ui;
  text-align: left;
}

/* As on a phone, text in a row shrinks only if its style says so, and then breaks a long word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

input:not([role='switch']):focus,
textarea:focus {
  outline: 2px solid #512da8;
}

/* react-native-web ignores a switch's thumbColor while the switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
