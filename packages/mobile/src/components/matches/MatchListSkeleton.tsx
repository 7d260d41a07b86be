import { Column, Row, RowContainer, RowGroup, Skeleton } from '@/components/ui';

export function MatchListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowContainer key={index} style={{ gap: 10 }}>
          <Skeleton width="52%" />
          <SideSkeleton nameWidth="55%" />
          <SideSkeleton nameWidth="42%" />
        </RowContainer>
      ))}
    </RowGroup>
  );
}

function SideSkeleton({ nameWidth }: { nameWidth: `${number}%` }) {
  return (
    <Row>
      <Skeleton width={20} height={20} />
      <Column fill>
        <Skeleton width={nameWidth} />
      </Column>
      <Skeleton width={50} />
    </Row>
  );
}
