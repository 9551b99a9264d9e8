import { useTranslation } from 'react-i18next';
import { RecoveryPage } from './RecoveryPage';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <RecoveryPage
      title={t('crash.title')}
      detail={t('crash.body')}
      onRetry={resetErrorBoundary}
    />
  );
}
