.spinner {
  width: 32px;
  height: 32px;
  margin: 48px auto;
  border: 3px solid var(--primary-light);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: spinner-rotation 0.8s linear infinite;
}
@keyframes spinner-rotation {
  to {
    rotate: 1turn;
  }
}
