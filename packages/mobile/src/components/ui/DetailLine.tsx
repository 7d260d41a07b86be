import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="label" weight="400" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}
