import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {version} from '../../app.json';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Banner} from '../generic/Banner';
import {DeepPanel} from '../generic/DeepPanel';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {Column, Row} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {APP_NAME, Mark} from '../generic/Mark';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';

function Introduction(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="lg">
      <PageTitle title={t('more.about.title')} />
      <DeepPanel>
        <Row gap="lg">
          <Mark size={64} />
          <Column fill>
            <Text variant="title" color="white">
              {APP_NAME}
            </Text>
            <Text color="white">{t('more.about.version', {version})}</Text>
          </Column>
        </Row>
      </DeepPanel>
      <Text>{t('more.about.name')}</Text>
      <Banner tone="amber" message={t('more.about.safety')} />
      <Section title={t('more.about.privacyTitle')}>
        <Text color="quiet">{t('more.about.privacy')}</Text>
      </Section>
      <Section title={t('more.about.licences')}>
        <Text color="quiet">{t('more.about.credits')}</Text>
      </Section>
    </Column>
  );
}

export function AboutScreen(): ReactElement {
  const licences = useLiveQuery({
    key: ['licences'],
    topics: [],
    read: async () => (await import('../../assets/licences.json')).default,
  });
  const [open, setOpen] = useState<{name: string; text: string} | null>(null);
  return (
    <Screen scrolls={false}>
      <FlatList
        data={licences}
        keyExtractor={item => item.name}
        windowSize={5}
        contentContainerStyle={styles.page}
        ListHeaderComponent={Introduction}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            onPress={item.text ? () => setOpen(item) : undefined}
          />
        )}
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          <Text variant="secondary">{open.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({page: {padding: PAGE_MARGIN}});
