import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '../../design-system/Announcement';
import { Card } from '../../design-system/Card';
import { Text } from '../../design-system/Text';
import { t } from '../../i18n';
import { DiscLine } from '../discs/DiscLine';

const ROW_HEIGHT = 68;

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  hint: { textAlign: 'center' },
});

/** The chosen disc's card. Its place never shrinks, so the tray holds still between rolls. */
export function Reveal({ disc, name, hint, onOpen }) {
  const [minHeight, setMinHeight] = useState(ROW_HEIGHT);
  return (
    <View
      style={[styles.slot, { minHeight }]}
      onLayout={event =>
        setMinHeight(Math.round(event.nativeEvent.layout.height))
      }
    >
      {hint ? (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      <Announcement text={disc && t('dice:chosen', { name })}>
        {disc && (
          <Card>
            <DiscLine disc={disc} onPress={onOpen} />
          </Card>
        )}
      </Announcement>
    </View>
  );
}
