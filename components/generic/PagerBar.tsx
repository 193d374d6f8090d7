import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface Props {
  /** Says which page this is. */
  label: string;
  index: number;
  total: number;
  onIndexChange: (index: number) => void;
}

/** Turns a `Pager` without a swipe. */
export function PagerBar({
  label,
  index,
  total,
  onIndexChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <IconButton
        filled
        icon={ChevronLeft}
        label={t('actions.previous')}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Column fill>
        <Text
          variant="label"
          color="quiet"
          align="center"
          accessibilityLiveRegion="polite">
          {label}
        </Text>
      </Column>
      <IconButton
        filled
        icon={ChevronRight}
        label={t('actions.next')}
        disabled={index === total - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}
