import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlannedHoles } from '../../components/courses/PlannedHoles';
import { DiscHistory } from '../../components/detail/DiscHistory';
import { DiscNotes } from '../../components/detail/DiscNotes';
import { DiscPlace } from '../../components/detail/DiscPlace';
import { FlightCard } from '../../components/detail/FlightCard';
import { WearCard } from '../../components/detail/WearCard';
import { DELETE, RESTORE, RETIRE } from '../../components/discs/discCommands';
import { DiscSwatch } from '../../components/discs/DiscSwatch';
import {
  joinDetails,
  numberedName,
  weightOf,
} from '../../components/discs/discWords';
import { Button, ButtonRow } from '../../design-system/Button';
import { RowGroup, Section } from '../../design-system/Card';
import { Later } from '../../design-system/Later';
import { Page } from '../../design-system/Page';
import { useIsCramped } from '../../design-system/room';
import { Screen, Title, TopBar } from '../../design-system/Screen';
import { Text } from '../../design-system/Text';
import { colorOf } from '../../domain/color';
import { isRetired } from '../../domain/discs';
import { twinNumberOf } from '../../domain/twins';
import { useData } from '../../hooks/useData';
import { useShownRecord } from '../../hooks/useShownRecord';

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  names: { flex: 1 },
});

function Identity({ disc }) {
  const twinNumber = useData(data => twinNumberOf(data.discs, disc));
  const model = [disc.manufacturer, disc.mold].filter(Boolean).join(' ');
  return (
    <View style={styles.identity}>
      <DiscSwatch color={disc.color} size={useIsCramped() ? 36 : 56} />
      <View style={styles.names}>
        <Title>{numberedName(disc, twinNumber)}</Title>
        <Text variant="caption" tone="muted">
          {joinDetails([
            model,
            disc.plastic,
            weightOf(disc),
            colorOf(disc.color).name,
          ])}
        </Text>
      </View>
    </View>
  );
}

export function DiscDetailScreen({ navigation, route }) {
  const { t } = useTranslation('discs');
  const disc = useShownRecord('discs', route.params.id);
  if (!disc) return null;
  const change = isRetired(disc) ? RESTORE : RETIRE;

  return (
    <Screen>
      <TopBar>
        <Button
          kind="plain"
          label={t('common:edit')}
          onPress={() => navigation.navigate('DiscEditor', { id: disc.id })}
        />
      </TopBar>
      <Page>
        <Identity disc={disc} />
        <FlightCard disc={disc} />
        <WearCard disc={disc} />
        <Later>
          <DiscNotes disc={disc} />
          <Section title={t('detail.belongs')}>
            <RowGroup>
              <DiscPlace disc={disc} />
            </RowGroup>
            <PlannedHoles disc={disc} />
          </Section>
          <ButtonRow>
            <Button
              grow
              label={t('action.duplicate')}
              onPress={() =>
                navigation.navigate('DiscEditor', { copyOf: disc.id })
              }
            />
            <Button
              grow
              label={change.label}
              onPress={() => change.run([disc], () => navigation.goBack())}
            />
            <Button
              grow
              kind="danger"
              label={DELETE.label}
              onPress={() => DELETE.run([disc])}
            />
          </ButtonRow>
          <DiscHistory disc={disc} />
        </Later>
      </Page>
    </Screen>
  );
}
