import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hideToast, showToast } from '../components/toast';
import type { Runtime } from '../state/runtime';
import { useRuntime } from './useRuntime';

export type WriteMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

/** Wraps a write so that its failure is logged and shown, and a retry clears the message. */
export function useWriteMutation<Variables = void>(
  operationName: string,
  performWrite: (runtime: Runtime, variables: Variables) => Promise<void>,
): WriteMutation<Variables> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (variables: Variables) => performWrite(runtime, variables),
    onMutate: hideToast,
    onError: error => {
      runtime.services.logger.logError(`${operationName} failed`, error);
      showToast('error', "Couldn't save — try again");
    },
  });
}
