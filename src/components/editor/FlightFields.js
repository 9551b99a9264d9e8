import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '../../design-system/Card';
import { Segmented } from '../../design-system/Segmented';
import { space } from '../../design-system/tokens';
import { nearestTyped } from '../../domain/numbers';
import { DISC_TYPES, FLIGHT_FIELDS, RANGES } from '../../domain/vocabulary';
import { DiscFlight } from '../discs/DiscFlight';
import { StabilityChip } from '../discs/StabilityChip';
import { NumberEntry } from '../NumberEntry';

const styles = StyleSheet.create({
  card: { padding: 12 },
  drawing: { alignItems: 'center', paddingTop: space.xs },
});

export function FlightFields({ form }) {
  const { t } = useTranslation('discs');
  const flight = Object.fromEntries(
    FLIGHT_FIELDS.map(name => [
      name,
      nearestTyped(form.values[name], RANGES[name], 0),
    ]),
  );
  return (
    <Section title={t('editor.flight')} aside={<StabilityChip disc={flight} />}>
      <Segmented
        label={t('field.type')}
        options={DISC_TYPES.map(value => ({
          value,
          label: t(`type.${value}`),
        }))}
        value={form.values.type}
        onChange={type => form.set({ type })}
      />
      <Card padded style={styles.card}>
        {FLIGHT_FIELDS.map(name => (
          <NumberEntry
            key={name}
            {...form.field(name)}
            label={t(`field.${name}`)}
            range={RANGES[name]}
            from={0}
          />
        ))}
        <View style={styles.drawing}>
          <DiscFlight disc={flight} width={130} height={110} />
        </View>
      </Card>
    </Section>
  );
}
