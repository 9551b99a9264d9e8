import { Row } from '../../design-system/Row';
import { formatTime, wordsOf } from '../../i18n';
import { useWatchStatus } from '../../store/watchSync';

const t = wordsOf('watch');

export function WatchStatus() {
  const { status, sentAt } = useWatchStatus();
  return (
    <Row
      icon="watch-outline"
      title={t('title')}
      detail={t(status, { time: sentAt && formatTime(sentAt) })}
    />
  );
}
