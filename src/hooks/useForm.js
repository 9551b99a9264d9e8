import { useCallback, useRef, useState } from 'react';
import { describeProblem } from '../i18n';
import { useOnce } from './useOnce';

const DOUBLE_TAP_MS = 700;

/**
 * A form's typed `values`. `problemsOf(values)` gives a Problem for each field at
 * fault, in the order on screen. Errors show from the first try to save.
 */
export function useForm(initial, problemsOf) {
  const [{ values, clean }, setState] = useState({
    values: initial,
    clean: initial,
  });
  const [wasTried, setWasTried] = useState(false);
  const inputs = useRef({});
  const handlers = useRef({});
  const savedAt = useRef(0);
  const problems = wasTried ? problemsOf(values) : {};

  const set = useCallback(changes => {
    savedAt.current = 0;
    setState(state => ({ ...state, values: { ...state.values, ...changes } }));
  }, []);
  const errorOf = name => problems[name] && describeProblem(problems[name]);

  /** Goes to the first error, or else calls `save(values)` and, if that saved, `then()`. */
  const submit = useOnce(async (save, then) => {
    if (Date.now() - savedAt.current < DOUBLE_TAP_MS) return;
    const [faulty] = Object.keys(problemsOf(values));
    setWasTried(Boolean(faulty));
    if (faulty) {
      // Taking focus is what scrolls to a field, so one that has it gives it up first.
      inputs.current[faulty]?.blur();
      inputs.current[faulty]?.focus();
    } else if (await save(values)) {
      savedAt.current = Date.now();
      then();
    }
  });

  return {
    values,
    set,
    errorOf,
    submit,
    isChanged: Object.keys(values).some(name => values[name] !== clean[name]),
    reset: next => setState({ values: next, clean: next }),
    /** The props of a text field. Its handlers are stable, so that other fields can skip a keystroke. */
    field(name) {
      handlers.current[name] ??= {
        ref: input => {
          inputs.current[name] = input;
        },
        onChangeText: text => set({ [name]: text }),
      };
      return {
        ...handlers.current[name],
        value: values[name],
        error: errorOf(name),
      };
    },
  };
}
