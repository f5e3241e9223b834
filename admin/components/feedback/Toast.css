.toast {
  position: fixed;
  bottom: 28px;
  left: 50%;
  z-index: 3;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 22px;
  border-radius: var(--card-radius);
  color: var(--on-primary);
  background: var(--primary-dark);
  box-shadow: var(--floating-shadow);
  translate: -50%;
  pointer-events: none;
  animation: toast-fade 5s;
}
@keyframes toast-fade {
  0%,
  100% {
    opacity: 0;
  }
  3%,
  95% {
    opacity: 1;
  }
}
