import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '../services/AppContext';
import { showToast } from '../store/toastStore';
import { useAppContext } from './useAppContext';

export interface AsyncAction<Input, Output> {
  /** Ignores a call while the previous one is running, so that a double tap acts once. */
  run: (input: Input, onSuccess?: (output: Output) => void) => void;
  isPending: boolean;
}

export function useReportFailure(messageKey: ParseKeys): (error: unknown) => void {
  const { t } = useTranslation();
  const { telemetry } = useAppContext();
  return (error) => {
    telemetry.captureError(error);
    showToast({ message: t(messageKey), tone: 'error' });
  };
}

/** Runs a service function from an event handler. An unexpected failure is reported and shown in a toast. */
export function useAsyncAction<Input = void, Output = void>(
  perform: (context: AppContext, input: Input) => Promise<Output>,
  failureMessageKey: ParseKeys = 'common.errors.actionFailed',
): AsyncAction<Input, Output> {
  const context = useAppContext();
  const reportFailure = useReportFailure(failureMessageKey);
  const isRunningRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => perform(context, input).finally(() => (isRunningRef.current = false)),
  });

  function run(input: Input, onSuccess?: (output: Output) => void) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutateAsync(input).then(onSuccess, reportFailure);
  }

  return { run, isPending };
}
