.site-layout {
  --header-height: 60px;
  display: grid;
  grid-template: var(--header-height) 1fr / 252px minmax(0, 1fr);
  min-height: 100vh;
}
.site-header {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
  padding: 0 10px 0 var(--gutter);
  color: var(--on-primary);
  background: var(--header-gradient);
  white-space: nowrap;
}
.site-header .wordmark {
  margin-right: auto;
  font-size: 1.375rem;
}
.site-header button {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: none;
  border-radius: var(--pill-radius);
  outline-color: currentcolor;
  color: inherit;
  background: none;
  font-weight: 600;
  cursor: pointer;
}
.site-header button:hover {
  background: var(--primary);
}
.site-navigation {
  position: sticky;
  top: var(--header-height);
  height: calc(100vh - var(--header-height));
  padding: 4px 12px;
  overflow: auto;
  border-right: 1px solid var(--hairline);
  background: var(--card);
}
.site-navigation .section-label {
  padding: 22px 14px 8px;
}
.site-navigation a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px 0 14px;
  border-radius: var(--pill-radius);
  color: var(--body);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.site-navigation a:hover {
  background: var(--input);
}
.site-navigation a[aria-current] {
  color: var(--primary);
  background: var(--primary-light);
  font-weight: 600;
}
.queue-count {
  flex: none;
  min-width: 22px;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: var(--pill-radius);
  color: var(--on-primary);
  background: var(--primary);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}
.site-content {
  width: 100%;
  max-width: 1440px;
  margin: 0 auto;
  padding: 28px;
}
@media (max-width: 800px) {
  .site-layout {
    grid-template: var(--header-height) auto 1fr / minmax(0, 1fr);
  }
  .site-navigation {
    position: static;
    height: auto;
    padding: 8px;
    border-bottom: 1px solid var(--hairline);
  }
  .site-navigation,
  .site-navigation > div {
    display: flex;
  }
  .site-navigation .section-label,
  .site-user-name {
    display: none;
  }
  .site-content {
    padding: 16px;
  }
}
