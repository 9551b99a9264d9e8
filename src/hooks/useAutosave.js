import { useEffect } from 'react';
import { AppState } from 'react-native';
import { finishDraft, saveDraft, typeDraft, useDrafts } from '../store/drafts';

/**
 * The props of a field that saves itself: after a pause, on blur, on leaving the
 * screen and when the app goes to the background.
 *
 * `key` names the text, such as `notes:<id>`, and `saved` is its stored value. Read that
 * with `useData` in the same component: a covered screen's props lag behind a save.
 * `check(text)` may give a Problem; `save(text)` resolves to whether it saved.
 */
export function useAutosave({ key, saved, check, save }) {
  const draft = useDrafts(drafts => drafts[key]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      saveDraft(key),
    );
    return () => {
      subscription?.remove();
      finishDraft(key, { isLeaving: true });
    };
  }, [key]);

  return {
    value: draft?.text ?? saved,
    error: draft?.error,
    onChangeText: text => typeDraft(key, { text, problem: check(text), save }),
    onBlur: () => finishDraft(key),
  };
}
