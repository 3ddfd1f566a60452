import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useNotices } from './useNotices';

/** Wraps a service call that the user starts. A thrown error or a rejection is shown as a notice. */
export function useAction<Input = void, Result = void>(
  runAction: (input: Input) => Result | Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const { showError } = useNotices();
  return useMutation({
    mutationFn: async (input: Input) => runAction(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error) => showError(error),
  });
}
