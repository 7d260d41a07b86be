import type { DimensionValue } from 'react-native';

import { radii, useColors } from '@/constants/theme';

import { RowGroup } from './Card';
import { Column, Row } from './Layout';
import { RowContainer } from './ListRow';
import { Pulse } from './Pulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 12, radius = radii.pill }: SkeletonProps) {
  return <Pulse style={{ width, height, borderRadius: radius, backgroundColor: useColors().border }} />;
}

/** Rows that start with an avatar or a date tile. */
export function ListSkeleton({ rowCount = 4, leading = 'avatar' }: { rowCount?: number; leading?: 'avatar' | 'tile' }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowContainer key={index}>
          <Row gap="md">
            {leading === 'tile' ? (
              <Skeleton width={48} height={52} radius={radii.tile} />
            ) : (
              <Skeleton width={38} height={38} />
            )}
            <Column gap="sm" fill>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        </RowContainer>
      ))}
    </RowGroup>
  );
}
