import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askAndEditCourse } from '../../components/courses/coursePrompts';
import { NumberEntry } from '../../components/NumberEntry';
import { Button } from '../../design-system/Button';
import { Page } from '../../design-system/Page';
import { Screen, TopBar } from '../../design-system/Screen';
import { TextField } from '../../design-system/TextField';
import {
  courseFieldsOf,
  courseFormOf,
  courseFormProblems,
} from '../../domain/courseForm';
import { findById } from '../../domain/data';
import { RANGES } from '../../domain/vocabulary';
import { currentData } from '../../hooks/useData';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { addCourse } from '../../store/courseActions';

export function CourseEditorScreen({ route }) {
  const { t } = useTranslation('courses');
  const [course] = useState(() =>
    findById(currentData().courses, route.params?.id),
  );
  const form = useForm(courseFormOf(course), courseFormProblems);
  const leave = useLeaveGuard(form.isChanged);

  const save = () =>
    form.submit(values => {
      const fields = courseFieldsOf(values);
      return course ? askAndEditCourse(course.id, fields) : addCourse(fields);
    }, leave);

  return (
    <Screen modal>
      <TopBar cancel title={t(course ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button kind="plain" label={t('common:save')} onPress={save} />
      </TopBar>
      <Page>
        <TextField
          {...form.field('name')}
          label={t('editor.name')}
          autoCapitalize="words"
          autoFocus={!course}
        />
        <NumberEntry
          {...form.field('holeCount')}
          label={t('editor.holes')}
          range={RANGES.holeCount}
        />
        <TextField
          {...form.field('notes')}
          multiline
          label={t('editor.notes')}
        />
      </Page>
    </Screen>
  );
}
