import { StyleSheet, View } from 'react-native';
import { Card } from '../../design-system/Card';
import { useIsCramped } from '../../design-system/room';
import { Text } from '../../design-system/Text';
import { space } from '../../design-system/tokens';
import { wordsOf } from '../../i18n';
import { DiscFlight } from '../discs/DiscFlight';
import { FlightGrid } from '../discs/FlightTiles';
import { StabilityChip } from '../discs/StabilityChip';

const t = wordsOf('discs');

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grid: { flex: 1 },
  stack: { alignItems: 'center', gap: space.md },
  wholeGrid: { alignSelf: 'stretch' },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  legend: { marginLeft: 'auto' },
});

export function FlightCard({ disc }) {
  const isWorn = disc.wear > 1;
  const isStacked = useIsCramped(260);
  return (
    <Card padded>
      <View style={isStacked ? styles.stack : styles.line}>
        <View style={isStacked ? styles.wholeGrid : styles.grid}>
          <FlightGrid disc={disc} />
        </View>
        <DiscFlight
          disc={disc}
          showWorn={isWorn}
          width={useIsCramped() ? 96 : 140}
          height={140}
        />
      </View>
      <View style={styles.foot}>
        <StabilityChip disc={disc} />
        <Text variant="caption" tone="muted">
          {t(`type.${disc.type}`)}
        </Text>
        {isWorn && (
          <Text variant="caption" tone="muted" style={styles.legend}>
            {t('detail.wornEstimate')}
          </Text>
        )}
      </View>
    </Card>
  );
}
