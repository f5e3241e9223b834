import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import './Toast.css';

export function Toast({ message, onHidden }) {
  return (
    <p className="toast" onAnimationEnd={onHidden}>
      <IoCheckmarkCircleOutline aria-hidden size={20} />
      {message}
    </p>
  );
}
