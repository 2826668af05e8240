import { useMutation } from '@tanstack/react-query';
import { errorText } from '@/services/format';
import { confirm, showToast } from '@/stores/feedback';

/**
 * A one-tap call to the server, as `start(subject)`. `question(subject)` may give what to `confirm` first.
 * `run(subject)` may give the text of a toast, and a failure is shown in the words of `namespace`.
 */
export function useAction({ question, run, namespace }) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (subject) => run(subject),
    onSuccess: (text) => text && showToast(text),
    onError: (error) => showToast(errorText(error, namespace), { tone: 'danger' }),
  });

  async function start(subject) {
    const asked = question?.(subject);
    if (!asked || (await confirm(asked))) mutate(subject);
  }

  return { start, busy: isPending, running: isPending ? variables : undefined };
}
