import {useRef, useState} from 'react';
import {useLocalization} from '../../redux/hooks/hooks';
import {useSetFailure, type FailureText} from '../dialogs/FailureProvider';

/**
 * Runs user actions one at a time: a call during a running one is ignored, so
 * a double tap acts once. A rejection shows "Not saved", or `describeFailure`'s text.
 */
export function useTask() {
  const {t} = useLocalization();
  const setFailure = useSetFailure();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runTask(
    task: () => Promise<unknown>,
    describeFailure?: (error: unknown) => FailureText,
  ) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(
        describeFailure?.(error) ??
          t('common.saveFailure', {returnObjects: true}),
      );
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runTask, isRunning};
}
