import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImportColumns } from '../../components/spreadsheet/ImportColumns';
import { ImportQuestion } from '../../components/spreadsheet/ImportQuestion';
import { ImportSummary } from '../../components/spreadsheet/ImportSummary';
import { Refusals, Remarks } from '../../components/spreadsheet/RowReports';
import { UnknownMolds } from '../../components/spreadsheet/UnknownMolds';
import { Button } from '../../design-system/Button';
import { Page } from '../../design-system/Page';
import { Screen, TopBar } from '../../design-system/Screen';
import { space } from '../../design-system/tokens';
import { summarize } from '../../domain/spreadsheet/importDiscs';
import { firstChoices } from '../../domain/spreadsheet/plan';
import { currentData } from '../../hooks/useData';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOnce } from '../../hooks/useOnce';
import {
  importSpreadsheet,
  previewImport,
} from '../../store/spreadsheetActions';

const styles = StyleSheet.create({
  confirm: { marginHorizontal: space.md, marginVertical: space.sm },
});

const afterNextFrame = () =>
  new Promise(resolve => {
    requestAnimationFrame(() => setTimeout(resolve));
  });

export function SpreadsheetPreviewScreen({ route: { params: file } }) {
  const { t } = useTranslation('spreadsheet');
  const { table } = file;
  // As it was on opening, so that the preview holds still once the discs are in.
  const [data] = useState(currentData);
  const [choices, setChoices] = useState(() => firstChoices(table));
  const [isImporting, setIsImporting] = useState(false);
  const leave = useLeaveGuard(Object.values(choices.numbers).some(Boolean));
  const setChoice = name => value =>
    setChoices(earlier => ({ ...earlier, [name]: value }));

  const plan = useMemo(
    () => previewImport(table, choices, data.discs),
    [table, choices, data],
  );
  const summary = useMemo(() => summarize(plan, data), [plan, data]);
  const count = plan.discs.length;

  const confirm = useOnce(async () => {
    setIsImporting(true);
    // Lets the button say so before the work holds the thread.
    await afterNextFrame();
    if (await importSpreadsheet(plan.discs, file.fingerprint)) leave();
    else setIsImporting(false);
  });

  return (
    <Screen modal>
      <TopBar cancel title={t('import')} />
      <Page>
        <ImportSummary file={file} count={count} summary={summary} />
        {plan.questions.map(asked => (
          <ImportQuestion
            key={asked.question}
            asked={asked}
            answer={choices[asked.question]}
            onAnswer={setChoice(asked.question)}
          />
        ))}
        {plan.unknownMolds.length > 0 && (
          <UnknownMolds
            molds={plan.unknownMolds}
            numbers={choices.numbers}
            onChange={setChoice('numbers')}
          />
        )}
        {plan.refusals.length > 0 && <Refusals refusals={plan.refusals} />}
        {plan.remarks.length > 0 && <Remarks remarks={plan.remarks} />}
        <ImportColumns
          columns={table.columns}
          meanings={choices.meanings}
          onChange={setChoice('meanings')}
        />
      </Page>
      <Button
        kind="primary"
        label={isImporting ? t('importing') : t('confirm', { count })}
        disabled={isImporting || count === 0 || Boolean(summary.problem)}
        onPress={confirm}
        style={styles.confirm}
      />
    </Screen>
  );
}
