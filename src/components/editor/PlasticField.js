import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../design-system/Chip';
import { TextField } from '../../design-system/TextField';
import { suggestPlastics } from '../../domain/catalogue';
import { useData } from '../../hooks/useData';

const MOST_SUGGESTIONS = 4;
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export function PlasticField({ form }) {
  const { t } = useTranslation('discs');
  const discs = useData(data => data.discs);
  const { plastic, manufacturer } = form.values;
  const suggestions = useMemo(
    () => suggestPlastics(plastic, manufacturer, discs, MOST_SUGGESTIONS),
    [plastic, manufacturer, discs],
  );
  return (
    <TextField
      {...form.field('plastic')}
      label={t('field.plastic')}
      autoCapitalize="words"
      autoCorrect={false}
    >
      {suggestions.length > 0 && (
        <View style={styles.chips}>
          {suggestions.map(name => (
            <Chip
              key={name}
              text={name}
              active={name === plastic}
              onPress={() => form.set({ plastic: name })}
            />
          ))}
        </View>
      )}
    </TextField>
  );
}
