import { useMutation } from '@tanstack/react-query';
import { errorText } from '@/services/format';
import { showToast } from '@/stores/feedback';

/** A one-tap call to the server. `action` may give a text to confirm it with; a failure is shown. */
export function useStaffAction(action) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: action,
    onSuccess: (text) => text && showToast(text),
    onError: (error) => showToast(errorText(error, 'metersStaff'), { tone: 'danger' }),
  });
  return { run: mutate, busy: isPending, running: isPending ? variables : undefined };
}
