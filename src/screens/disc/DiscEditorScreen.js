import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFields } from '../../components/editor/DetailFields';
import { FlightFields } from '../../components/editor/FlightFields';
import { MoldField } from '../../components/editor/MoldField';
import { Button } from '../../design-system/Button';
import { Page } from '../../design-system/Page';
import { Screen, TopBar } from '../../design-system/Screen';
import { TextField } from '../../design-system/TextField';
import { findById } from '../../domain/data';
import {
  changedFields,
  discFormProblems,
  duplicateForm,
  fieldsOf,
  formOf,
  newDiscForm,
} from '../../domain/discForm';
import { isRetired } from '../../domain/discs';
import { currentData } from '../../hooks/useData';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { addDisc, saveFromEditor } from '../../store/discActions';

/** Edits the disc `id`, or starts a new one as a `copyOf` another or in the bag `bagId`. */
function startingPoint({ id, copyOf, bagId } = {}) {
  const source = findById(currentData().discs, id ?? copyOf);
  if (!source) return { initial: newDiscForm(bagId), isBlank: true };
  return id
    ? { initial: formOf(source), disc: source }
    : { initial: duplicateForm(source) };
}

export function DiscEditorScreen({ route }) {
  const { t } = useTranslation('discs');
  const [{ initial, disc, isBlank }] = useState(() =>
    startingPoint(route.params),
  );
  const form = useForm(initial, discFormProblems);
  const leave = useLeaveGuard(form.isChanged);
  const [isSuggesting, setSuggesting] = useState(false);
  // The screen opens on its first fields, and the rest follow a frame later.
  const isWhole = useDeferredValue(true, false);

  const save = () =>
    form.submit(
      values =>
        disc
          ? saveFromEditor(disc.id, changedFields(values, initial))
          : // A copy returns to its original, where nothing else shows that it was made.
            addDisc(fieldsOf(values), { announce: !isBlank }),
      leave,
    );

  const saveAndAddAnother = () =>
    form.submit(
      values => addDisc(fieldsOf(values), { announce: true }),
      () => form.reset({ ...form.values, notes: '' }),
    );

  return (
    <Screen modal>
      <TopBar cancel title={t(disc ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button kind="plain" label={t('common:save')} onPress={save} />
      </TopBar>
      <Page>
        <MoldField
          form={form}
          autoFocus={isBlank}
          isSuggesting={isSuggesting}
          onSuggesting={setSuggesting}
        />
        <TextField
          {...form.field('name')}
          label={t('field.name')}
          autoCapitalize="words"
          onFocus={() => setSuggesting(false)}
        />
        {isWhole && <FlightFields form={form} />}
        {isWhole && (
          <DetailFields form={form} canBeBagged={!disc || !isRetired(disc)} />
        )}
        {isWhole && !disc && (
          <Button label={t('editor.saveAndAdd')} onPress={saveAndAddAnother} />
        )}
      </Page>
    </Screen>
  );
}
