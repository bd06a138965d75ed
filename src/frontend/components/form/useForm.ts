import { useState } from 'react';
import { isRefusal } from '../../domain/common/refusal';
import { type WordedRefusal, explain } from '../../i18n/explain';
import { announce } from '../feedback/snack';

type TextKey<Values> = {
  [Key in keyof Values & string]: string extends Values[Key] ? Key : never;
}[keyof Values & string];

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  set(changes: Partial<Values>): void;
  /** The props that tie a `Field` to one text value. */
  field(name: TextKey<Values>): { value: string; onChangeText: (text: string) => void; error?: string };
  errorOf(name: keyof Values & string): string | undefined;
  /** Shows a refusal under its field, or as a message when it names none. True when it was no refusal. */
  accepts<Value>(outcome: Value | WordedRefusal): outcome is Exclude<Value, WordedRefusal>;
}

/** What a person has typed so far. The rules stay in the handlers, whose refusals name the field. */
export function useForm<Values extends object>(start: Values | (() => Values)): Form<Values> {
  const [initial] = useState(start);
  const [values, setValues] = useState(initial);
  const [refusal, setRefusal] = useState<WordedRefusal>();

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    setRefusal(undefined);
  }

  const errorOf = (name: string): string | undefined =>
    refusal?.field === name ? explain(refusal) : undefined;

  function accepts<Value>(outcome: Value | WordedRefusal): outcome is Exclude<Value, WordedRefusal> {
    if (!isRefusal(outcome)) return true;
    const worded = outcome as WordedRefusal;
    if (worded.field !== undefined && worded.field in initial) setRefusal(worded);
    else announce(explain(worded));
    return false;
  }

  return {
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    set,
    errorOf,
    accepts,
    field: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
      error: errorOf(name),
    }),
  };
}
