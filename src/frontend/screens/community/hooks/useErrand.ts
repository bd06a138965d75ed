import { useRef, useState } from 'react';
import type { CommunityRuntime } from '../../../application/community/askServer';
import type { Form } from '../../../components/form/useForm';
import { isRefusal } from '../../../domain/common/refusal';
import { useRuntime } from '../../../hooks/useRuntime';
import type { WordedRefusal } from '../../../i18n/explain';

export interface Errand {
  isBusy: boolean;
  /** Why the latest run failed, unless one of the form's fields says so. */
  failure?: WordedRefusal;
  dismiss(): void;
  /** Does nothing while an earlier run is under way. */
  run<Outcome>(
    work: (runtime: CommunityRuntime) => Promise<Outcome>,
    onDone: (value: Exclude<Outcome, WordedRefusal>) => void,
  ): Promise<void>;
}

/** One thing that a button asks of the server. */
export function useErrand(form?: Pick<Form<object>, 'values' | 'accepts'>): Errand {
  const runtime = useRuntime();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<WordedRefusal>();

  const run: Errand['run'] = async (work, onDone) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(undefined);
    const outcome = await work(runtime);
    isRunning.current = false;
    setIsBusy(false);
    if (!isRefusal(outcome)) return onDone(outcome as Parameters<typeof onDone>[0]);
    if (form && outcome.field && outcome.field in form.values) form.accepts(outcome);
    else setFailure(outcome as WordedRefusal);
  };

  return { isBusy, failure, run, dismiss: () => setFailure(undefined) };
}
