import { useTranslation } from 'react-i18next';
import {
  PlannedShotRow,
  usePlannedShots,
} from '../../components/courses/PlannedHoles';
import { CardSlice } from '../../design-system/Card';
import { EmptyState } from '../../design-system/EmptyState';
import { List } from '../../design-system/List';
import { Screen, TopBar } from '../../design-system/Screen';

export function PlannedHolesScreen({ route }) {
  const { t } = useTranslation('courses');
  const shots = usePlannedShots(route.params.id);
  return (
    <Screen>
      <TopBar title={t('planned.title')} />
      <List
        items={shots}
        keyExtractor={shot => shot.plan.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={!index} isLast={index === shots.length - 1}>
            <PlannedShotRow shot={item} />
          </CardSlice>
        )}
        empty={<EmptyState icon="flag-outline" title={t('planned.none')} />}
      />
    </Screen>
  );
}
