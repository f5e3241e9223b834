import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { sendRequest } from '../../api/httpClient.js';
import { useToast } from '../../context/ToastContext.jsx';
import { ErrorNotice } from '../feedback/Notice.jsx';
import { Button } from './Button.jsx';
import './ActionDialog.css';

function describeIssue({ code, origin, input, minimum, maximum }) {
  if (input === '') return 'This is required.';
  if (code === 'invalid_type') return 'Enter a whole number.';
  const bound = code === 'too_small' ? `at least ${minimum}` : `at most ${maximum}`;
  return `Enter ${bound}${origin === 'string' ? ' characters' : ''}.`;
}

/**
 * A modal form that sends one request, whose body is the values of the fields in `children`.
 *
 * @param {import('zod').ZodType} [props.schema] The schema of the request body.
 * @param {(result: object) => string} props.describeSuccess The text of the toast.
 */
export function ActionDialog({
  title,
  description,
  confirmLabel,
  isDestructive,
  method = 'POST',
  path,
  schema,
  defaultValues,
  describeSuccess,
  onClose,
  children,
}) {
  const titleId = useId();
  const dialogRef = useRef(null);
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useForm({
    defaultValues,
    resolver: schema && zodResolver(schema, { error: describeIssue }),
  });
  const { isDirty } = form.formState;
  const mutation = useMutation({
    mutationFn: (body) => sendRequest(method, path, body),
    async onSuccess(result) {
      await queryClient.invalidateQueries();
      showToast(describeSuccess(result));
      dialogRef.current?.close();
    },
  });

  useEffect(() => dialogRef.current.showModal(), []);

  function handleEscape(event) {
    if (isDirty || mutation.isPending) event.preventDefault();
  }

  function handleClose() {
    // A refusal means that the page is stale. Refetching sooner could unmount the error message.
    if (mutation.isError) queryClient.invalidateQueries();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className="action-dialog"
      aria-labelledby={titleId}
      onCancel={handleEscape}
      onClose={handleClose}
    >
      <form noValidate onSubmit={form.handleSubmit((body) => mutation.mutate(body))}>
        <h2 id={titleId}>{title}</h2>
        {description && <p>{description}</p>}
        <FormProvider {...form}>{children}</FormProvider>
        <ErrorNotice error={mutation.error} />
        <div className="row">
          <Button
            variant="text"
            disabled={mutation.isPending}
            onClick={() => dialogRef.current.close()}
          >
            Cancel
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? 'destructive' : 'primary'}
            disabled={mutation.isPending}
          >
            {confirmLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
