import { useCallback, useState } from 'react';

type SetValue<Value> = (change: (old: Value) => Value) => void;

/** State that begins again whenever `subject` changes, as under a new key but with no remount. */
export function useStateFor<Value>(
  subject: unknown,
  initial: () => Value,
): [Value, SetValue<Value>] {
  const [state, setState] = useState(() => ({ subject, value: initial() }));
  const current = state.subject === subject ? state : { subject, value: initial() };
  if (current !== state) setState(current);
  // A change that was meant for an earlier subject comes too late.
  const setValue = useCallback<SetValue<Value>>(
    (change) =>
      setState((old) => {
        const value = old.subject === subject ? change(old.value) : old.value;
        return value === old.value ? old : { subject, value };
      }),
    [subject],
  );
  return [current.value, setValue];
}
