import { useTranslation } from 'react-i18next';
import licenses from '../../assets/licenses.json';
import { CardSlice } from '../../design-system/Card';
import { List } from '../../design-system/List';
import { Row } from '../../design-system/Row';
import { Screen, TopBar } from '../../design-system/Screen';
import { openSheet } from '../../design-system/sheet/sheets';
import { Text } from '../../design-system/Text';

const { packages, paragraphs } = licenses;

const showLicense = ({ name, text }) =>
  openSheet({
    title: name,
    content: (
      <Text variant="caption">
        {text.map(at => paragraphs[at]).join('\n\n')}
      </Text>
    ),
  });

const renderPackage = ({ item, index }) => (
  <CardSlice isFirst={index === 0} isLast={index === packages.length - 1}>
    <Row
      chevron
      title={item.name}
      detail={item.license}
      onPress={() => showLicense(item)}
    />
  </CardSlice>
);

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <TopBar title={t('about.licenses')} />
      <List
        items={packages}
        keyExtractor={item => item.name}
        renderItem={renderPackage}
      />
    </Screen>
  );
}
