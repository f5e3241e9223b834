:root {
  --primary: #512da8;
  --primary-dark: #2f276a;
  --primary-faint: rgb(81 45 168 / 8%);
  --primary-light: rgb(81 45 168 / 12%);
  --blue: #1976d2;
  --on-primary: #fff;
  --header-gradient: linear-gradient(90deg, var(--primary), var(--blue));
  --green: #2e7d32;
  --yellow: #fbbf24;
  --red: #e53935;
  --unknown: #616161;
  --destructive: #c62828;
  --title: #222;
  --body: #333;
  --secondary: #666;
  --card: #fff;
  --input: #f0f0f4;
  --background: #f7f6fa;
  --hairline: #e2e2e6;
  --backdrop: rgb(0 0 0 / 40%);
  --pin-border: #d1c4e9;
  --map-land: #ebe9f0;
  --map-major-road: #fde9b5;
  --card-radius: 16px;
  --inner-radius: 12px;
  --pill-radius: 999px;
  --gutter: 20px;
  --card-shadow: 0 2px 8px rgb(0 0 0 / 8%);
  --button-shadow: 0 2px 4px rgb(0 0 0 / 20%);
  --floating-shadow: 0 4px 10px rgb(0 0 0 / 15%);
  --wordmark-font: 'Advent Pro', sans-serif;
}

/* Text and background pairs for tags and notices. Each has a contrast of at least 4.5:1. */
.tone-info {
  color: var(--primary);
  background: #eeeaf7;
}
.tone-success {
  color: #1b5e20;
  background: #e6f2e7;
}
.tone-warning {
  color: #6b4a00;
  background: #fef3d3;
}
.tone-error {
  color: #b71c1c;
  background: #fdeaea;
}
.tone-neutral {
  color: var(--unknown);
  background: var(--input);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  color: var(--body);
  background: var(--background);
  font:
    0.9375rem/1.45 'Inter Variable',
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
blockquote {
  margin: 0;
}
h1,
h2,
h3,
strong {
  color: var(--title);
  font-weight: 600;
}
h2 {
  font-size: 1.1875rem;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
  text-underline-offset: 3px;
}
button,
input,
textarea {
  font: inherit;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary-text {
  color: var(--secondary);
  font-size: 0.875rem;
}
.user-text {
  white-space: pre-wrap;
}

.section-label {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gutter);
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: var(--gutter);
}
