import { Button } from '../../design-system/Button';
import { confirm } from '../../design-system/sheet/prompts';
import { closeSheet, openSheet } from '../../design-system/sheet/sheets';
import { Text } from '../../design-system/Text';
import { refusalOf } from '../../domain/backup';
import { Problem } from '../../domain/problem';
import { describeProblem, formatTime, t } from '../../i18n';
import {
  loadReplacedData,
  pickBackup,
  restoreData,
} from '../../store/backupActions';
import { keepsReplacedData, useStore } from '../../store/store';
import { CountTable } from './CountTable';

function showRefusal(problem) {
  if (!(problem instanceof Problem)) throw problem;
  openSheet({
    title: t(`settings:refusals.${refusalOf(problem)}`),
    content: (
      <>
        <Text>{describeProblem(problem)}</Text>
        <Text tone="muted">{t('unreadable.untouched')}</Text>
        <Button label={t('settings:refusals.dismiss')} onPress={closeSheet} />
      </>
    ),
  });
}

/** What an import does to the data that is here, with a warning if any goes for good. */
function Consequences({ state }) {
  const { replacedAt } = state.device;
  if (state.phase !== 'ready')
    return <Text tone="danger">{t('settings:backup.erasesUnreadable')}</Text>;
  return (
    <>
      {keepsReplacedData(state) && (
        <Text>{t('settings:backup.setsAside')}</Text>
      )}
      {replacedAt && (
        <Text tone="danger">
          {t('settings:backup.erasesReplaced', {
            time: formatTime(replacedAt),
          })}
        </Text>
      )}
    </>
  );
}

export async function importBackup() {
  const backup = await pickBackup().catch(showRefusal);
  if (!backup) return;
  const { name, data, exportedAt } = backup;
  const state = useStore.getState();
  const time = exportedAt ? formatTime(exportedAt) : t('dateUnknown');
  const isSure = await confirm({
    title: t('settings:backup.confirmTitle'),
    action: t('settings:backup.replace'),
    body: (
      <>
        <Text variant="caption" tone="muted">
          {t('settings:backup.file', { name, time })}
        </Text>
        <CountTable
          incoming={data}
          current={state.phase === 'ready' ? state.data : undefined}
        />
        <Consequences state={state} />
      </>
    ),
  });
  if (isSure) await restoreData(data, state.data);
}

export async function swapBack() {
  const { data } = useStore.getState();
  const replaced = await loadReplacedData();
  if (!replaced) return;
  const isSure = await confirm({
    title: t('settings:swap.confirmTitle'),
    action: t('settings:swap.action'),
    body: (
      <>
        <CountTable incoming={replaced} current={data} />
        <Text>{t('settings:swap.body')}</Text>
      </>
    ),
  });
  if (isSure) await restoreData(replaced, data);
}
