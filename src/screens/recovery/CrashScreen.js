import { useTranslation } from 'react-i18next';
import { Button } from '../../design-system/Button';
import { EmptyState } from '../../design-system/EmptyState';
import { Page } from '../../design-system/Page';
import { Screen } from '../../design-system/Screen';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen modal>
      <Page>
        <EmptyState
          isScreen
          icon="warning-outline"
          title={t('crash.title')}
          detail={t('crash.body')}
        >
          <Button
            kind="primary"
            label={t('tryAgain')}
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
      </Page>
    </Screen>
  );
}
