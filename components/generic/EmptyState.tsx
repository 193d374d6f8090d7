import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {Button, type ButtonProps} from './Button';
import {type Glyph, Icon} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

interface Props {
  icon: Glyph;
  title: string;
  body: string;
  /** The first is the main one. */
  actions?: readonly ButtonProps[];
}

/** The subject, under water in a porthole. */
function Porthole({icon}: Pick<Props, 'icon'>): ReactElement {
  const {panel, water, sea, abyss, lagoon, white} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={168} height={168} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={panel} />
        <Path
          d="M16 32q16-10 32 0t32 0 32 0 32 0A80 80 0 1 1 16 32Z"
          fill={water}
        />
        <Path
          d="M6.7 48q18.3 11 36.6 0t36.7 0 36.7 0 36.6 0A80 80 0 1 1 6.7 48Z"
          fill={sea}
        />
        <Path
          d="M33 140q-8-9-2-18t-3-20M42 142q6-8 1-15t2-13"
          fill="none"
          stroke={lagoon}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d="M24.9 138q24-8 52 1t61-4A80 80 0 0 1 24.9 138Z" fill={abyss} />
        <Circle cx={124} cy={96} r={5} fill={white} opacity={0.45} />
        <Circle cx={133} cy={79} r={3.5} fill={white} opacity={0.45} />
        <Circle cx={126} cy={65} r={2.5} fill={white} opacity={0.45} />
      </Svg>
      <View style={styles.subject}>
        <Icon glyph={icon} color="white" size={56} />
      </View>
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  body,
  actions = [],
}: Props): ReactElement {
  return (
    <Column gap="lg" style={styles.centred}>
      <Porthole icon={icon} />
      <Column gap="xs" style={styles.block}>
        <Text role="heading" aria-level={2} variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="quiet" align="center">
          {body}
        </Text>
      </Column>
      <Column gap="sm" style={styles.block}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            kind={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  block: {width: '100%', maxWidth: 320},
  subject: {position: 'absolute', top: 70, left: 56},
});
