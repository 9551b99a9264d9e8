import { useTranslation } from 'react-i18next';
import { importBackup } from '../../components/backup/backupPrompts';
import { Button } from '../../design-system/Button';
import { confirm } from '../../design-system/sheet/prompts';
import { EMPTY_DATA } from '../../domain/data';
import { Problem } from '../../domain/problem';
import { currentData } from '../../hooks/useData';
import { useOnce } from '../../hooks/useOnce';
import { describeProblem } from '../../i18n';
import { saveRawData } from '../../store/fileActions';
import { replaceAllData } from '../../store/settingsActions';
import { reload, useStore } from '../../store/store';
import { RecoveryPage } from './RecoveryPage';

function kindOf(fault) {
  if (!(fault instanceof Problem)) return 'failed';
  return fault.code === 'newerVersion' ? 'newer' : 'damaged';
}

export function UnreadableDataScreen() {
  const { t } = useTranslation();
  const fault = useStore(state => state.fault);
  const kind = kindOf(fault);
  const cause = kind === 'failed' ? '' : `${describeProblem(fault)}. `;
  const onImport = useOnce(importBackup);

  async function startEmpty() {
    const seen = currentData();
    const isSure = await confirm({
      title: t('unreadable.confirmTitle'),
      body: t('unreadable.confirmBody'),
      action: t('unreadable.erase'),
    });
    if (isSure) replaceAllData(EMPTY_DATA, seen);
  }

  return (
    <RecoveryPage
      title={t(`unreadable.${kind}`)}
      detail={cause + t('unreadable.untouched')}
      onRetry={reload}
    >
      <Button label={t('unreadable.saveRaw')} onPress={saveRawData} />
      <Button label={t('settings:backup.import')} onPress={onImport} />
      <Button
        kind="danger"
        label={t('unreadable.startEmpty')}
        onPress={startEmpty}
      />
    </RecoveryPage>
  );
}
