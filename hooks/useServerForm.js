import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/**
 * A form checked by the same `schema` as its callable. `submit` runs `action` (from `useAction`),
 * and a refusal that names a field on screen is shown beside it. What was typed always stays.
 */
export function useServerForm({ schema, defaultValues, action, onDone, onProblem }) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });

  function showBesideField(problem) {
    if (onProblem?.(problem)) return true;
    if (!(problem.field in defaultValues)) return false;
    form.setError(problem.field, { message: problem.message }, { shouldFocus: true });
    return true;
  }

  const submit = form.handleSubmit((values) =>
    action.run(values, { onDone, onProblem: showBesideField }),
  );
  return { ...form, submit: () => action.pending || submit(), pending: action.pending };
}
