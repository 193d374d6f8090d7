import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic/Button';
import {Column, Row, SideBySide} from '../generic/Layout';
import {Text} from '../generic/Text';

interface Props {
  count: number;
  onSelectAll: () => void;
  onChange: () => void;
  onDelete: () => void;
}

export function SelectionBar({
  count,
  onSelectAll,
  onChange,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column>
      <Row>
        <Column fill>
          <Text variant="heading" accessibilityLiveRegion="polite">
            {t('log.selected', {count})}
          </Text>
        </Column>
        <Button kind="plain" label={t('log.selectAll')} onPress={onSelectAll} />
      </Row>
      <SideBySide>
        <Button
          kind="danger"
          icon={Trash}
          label={t('actions.delete')}
          disabled={count === 0}
          onPress={onDelete}
        />
        <Button
          icon={Pencil}
          label={t('actions.change')}
          disabled={count === 0}
          onPress={onChange}
        />
      </SideBySide>
    </Column>
  );
}
