import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showFailure } from './failures';

/** Runs an async action from a control: a second tap meanwhile is ignored, and a failure is shown. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const running = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: showFailure,
    onSettled: () => void (running.current = false),
  });
  function run(input: Input) {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }
  return { run, busy: isPending };
}
