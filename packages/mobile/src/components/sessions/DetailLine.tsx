import { Icon, type IconName, Row, Text } from '@/components/ui';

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
