import { View } from 'react-native';
import { Card } from '../../design-system/Card';
import { Segmented } from '../../design-system/Segmented';
import { Heading, Text } from '../../design-system/Text';
import { QUESTIONS } from '../../domain/spreadsheet/plan';
import { questionWords } from './wording';

export function ImportQuestion({ asked, answer, onAnswer }) {
  const words = questionWords(asked);
  return (
    <Card padded>
      <View>
        <Heading level={2} variant="strong">
          {words('title')}
        </Heading>
        <Text variant="caption" tone="muted">
          {words('about')}
        </Text>
      </View>
      <Segmented
        label={words('title')}
        options={QUESTIONS[asked.question].map(value => ({
          value,
          label: words(value),
        }))}
        value={answer}
        onChange={onAnswer}
      />
    </Card>
  );
}
