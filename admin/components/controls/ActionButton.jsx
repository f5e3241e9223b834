import { useState } from 'react';
import { ActionDialog } from './ActionDialog.jsx';
import { Button } from './Button.jsx';

/** A button that opens an `ActionDialog`, which takes the other props. */
export function ActionButton({ label, variant, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <ActionDialog
          confirmLabel={label}
          isDestructive={variant === 'destructive'}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
