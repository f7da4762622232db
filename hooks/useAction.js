import { useMutation } from '@tanstack/react-query';
import { useToast } from '../context/OverlayContext';
import { problemOf } from '../utils/problem';

/**
 * Wraps a server call. `run(input, { onDone, onProblem })` never throws: a failure is shown as a
 * toast, with Retry where that can help, unless `onProblem(problem)` returns true to say it showed it.
 */
export function useAction(send) {
  const toast = useToast();
  const { mutateAsync, isPending, variables } = useMutation({ mutationFn: (input) => send(input) });

  function run(input, handlers = {}) {
    function report(error) {
      const problem = problemOf(error);
      if (handlers.onProblem?.(problem)) return;
      const retry = { label: 'Retry', onPress: () => run(input, handlers) };
      toast({ tone: 'danger', message: problem.message, action: problem.canRetry ? retry : null });
    }
    return mutateAsync(input).then((result) => handlers.onDone?.(result, input), report);
  }

  return { run, pending: isPending, input: variables };
}
