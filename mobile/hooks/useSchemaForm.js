import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

function describeIssue({ code, origin, input, minimum, maximum }) {
  if (input == null || input === '') return 'This is required.';
  const unit = origin === 'string' ? ' characters' : '';
  if (code === 'too_small') return `Use at least ${minimum}${unit}.`;
  if (code === 'too_big') return `Use at most ${maximum}${unit}.`;
  return 'Check this and try again.';
}

/** A form that is validated by the same zod schema as its request, with errors in the user's words. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: describeIssue }),
  });
}
