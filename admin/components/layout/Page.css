.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-header h1 {
  font-size: 1.5rem;
  letter-spacing: -0.01em;
}
