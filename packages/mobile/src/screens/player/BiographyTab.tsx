import { Card, Column, ListRow, RowGroup, ScrollContent, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { parseBiography } from './biography';

export function BiographyTab({ bioText }: { bioText: string }) {
  const { facts, paragraphs } = parseBiography(bioText);

  return (
    <ScrollContent>
      {facts.length > 0 && (
        <RowGroup>
          {facts.map(({ label, text }, index) => (
            <ListRow key={index} accessible title={label ?? text} value={label && text} />
          ))}
        </RowGroup>
      )}
      {paragraphs.length > 0 && (
        <Card style={{ gap: spacing.lg }}>
          {paragraphs.map(({ label, text }, index) => (
            <Column key={index} gap="xs">
              {!!label && (
                <Text variant="label" color="primary" role="heading">
                  {label}
                </Text>
              )}
              <Text selectable variant="bodyLarge">
                {text}
              </Text>
            </Column>
          ))}
        </Card>
      )}
      <Text variant="caption" color="textMuted" align="center">
        From the player’s BWF profile
      </Text>
    </ScrollContent>
  );
}
