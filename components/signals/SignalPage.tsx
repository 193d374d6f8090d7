import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Signal} from '../../models/signals';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {Facts} from '../generic/Facts';
import {PageTitle} from '../generic/PageTitle';
import {SignalPicture} from './SignalPicture';

/** Leaves room for the words on a short phone. */
const PICTURE_SHARE_OF_HEIGHT = 0.34;

interface Props {
  signal: Signal;
  /** The pages on either side are drawn for a swipe, but take no keyboard focus. */
  isShown: boolean;
}

export function SignalPage({signal, isShown}: Props): ReactElement {
  const {t} = useTranslation();
  const width = useWindowDimensions().height * PICTURE_SHARE_OF_HEIGHT;
  return (
    <ScrollView tabIndex={isShown ? 0 : -1} contentContainerStyle={styles.page}>
      <View style={[styles.picture, {width}]}>
        <SignalPicture signal={signal} />
      </View>
      <PageTitle title={t(`signals.chart.${signal}.name`)} />
      <Facts
        columns={1}
        facts={[
          {label: t('signals.how'), value: t(`signals.chart.${signal}.how`)},
          {
            label: t('signals.meaning'),
            value: t(`signals.chart.${signal}.meaning`),
          },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {padding: PAGE_MARGIN, gap: space.md},
  picture: {maxWidth: '100%', alignSelf: 'center', marginTop: space.sm},
});
