import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TripStage} from '../../models/trips/timeline';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {useFormat} from '../generic/hooks/use-format';
import {Text} from '../generic/Text';
import {describeStage} from './wording';

/** The countdown: "In 9 days", then "Day 2 of 8". */
export function StagePill({stage}: {stage: TripStage}): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Text variant="label" color="action">
        {describeStage(stage, useFormat())}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  pill: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: theme.panel,
  },
}));
