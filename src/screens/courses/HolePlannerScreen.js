import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HoleFields } from '../../components/courses/HoleFields';
import { PlanCard } from '../../components/courses/PlanCard';
import { useWind, WindToggle } from '../../components/courses/WindToggle';
import { Button, ButtonRow } from '../../design-system/Button';
import { Later } from '../../design-system/Later';
import { Page } from '../../design-system/Page';
import { Screen, TopBar } from '../../design-system/Screen';
import { makeStyles } from '../../design-system/theme';
import { space } from '../../design-system/tokens';
import { holesOf } from '../../domain/courses';
import { findById } from '../../domain/data';
import { WINDS } from '../../domain/vocabulary';
import { useData } from '../../hooks/useData';
import { useShownRecord } from '../../hooks/useShownRecord';

const FIRST_CARDS = 2;

const useStyles = makeStyles(theme => ({
  steps: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
}));

/** Plans the hole `id`. Today's card comes first, unless it was opened for another `wind`. */
export function HolePlannerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  const hole = useShownRecord('holes', params.id);
  const course = useData(data => findById(data.courses, hole?.courseId));
  const holes = useData(data => holesOf(data, hole?.courseId));
  const today = useWind();
  if (!hole || !course) return null;

  const first = params.wind ?? today;
  const cards = [first, ...WINDS.filter(wind => wind !== first)].map(wind => (
    <PlanCard
      key={wind}
      holeId={hole.id}
      wind={wind}
      isToday={wind === today}
    />
  ));
  const show = ({ id }) => navigation.setParams({ id, wind: undefined });
  const stepTo = number => ({
    grow: true,
    disabled: !holes[number - 1],
    onPress: () => show(holes[number - 1]),
  });

  return (
    <Screen>
      <TopBar
        title={t('hole.position', {
          number: hole.number,
          course: course.name,
        })}
      />
      <WindToggle onChange={() => show(hole)} />
      {/* Each hole and wind starts at the top, with no field still being typed in. */}
      <Page key={hole.id + first}>
        <HoleFields hole={hole} />
        {cards.slice(0, FIRST_CARDS)}
        <Later>{cards.slice(FIRST_CARDS)}</Later>
      </Page>
      <View style={styles.steps}>
        <ButtonRow>
          <Button label={t('hole.previous')} {...stepTo(hole.number - 1)} />
          <Button
            kind="primary"
            label={t('hole.next')}
            {...stepTo(hole.number + 1)}
          />
        </ButtonRow>
      </View>
    </Screen>
  );
}
