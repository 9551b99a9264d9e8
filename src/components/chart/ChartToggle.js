import { IconButton } from '../../design-system/Button';
import { wordsOf } from '../../i18n';

const t = wordsOf('chart');

export function ChartToggle({ isChart, onChange }) {
  return (
    <IconButton
      label={t(isChart ? 'showList' : 'showChart')}
      icon={isChart ? 'list-outline' : 'stats-chart-outline'}
      onPress={() => onChange(!isChart)}
    />
  );
}
