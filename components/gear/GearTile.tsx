import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GearCategory} from '../../models/gear/gear';
import {radius} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {GearPictogram} from '../generic/GearPictogram';

interface Props {
  category: GearCategory;
  size: number;
  faded?: boolean;
}

export function GearTile({category, size, faded}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, faded && styles.faded]}>
      <GearPictogram category={category} size={size} />
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  tile: {padding: 6, borderRadius: radius.card, backgroundColor: theme.panel},
  faded: {opacity: 0.55},
}));
