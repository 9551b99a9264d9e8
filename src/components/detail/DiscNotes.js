import { useTranslation } from 'react-i18next';
import { TextField } from '../../design-system/TextField';
import { discSchema, fieldProblems } from '../../domain/schema';
import { useAutosave } from '../../hooks/useAutosave';
import { editDisc, notesDraftKey } from '../../store/discActions';

export function DiscNotes({ disc: { id, notes } }) {
  const { t } = useTranslation('discs');
  const field = useAutosave({
    key: notesDraftKey(id),
    saved: notes,
    check: text => fieldProblems(discSchema, { notes: text }).notes,
    save: text => editDisc(id, { notes: text.trim() }),
  });
  return (
    <TextField
      multiline
      label={t('field.notes')}
      placeholder={t('detail.notesHint')}
      {...field}
    />
  );
}
