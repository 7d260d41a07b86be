import { ChipSelect, Page } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter } from '@/hooks/useSearchParameter';

import { DrawsDocument } from './documents/DrawsDocument';
import { OrderOfPlayDocument } from './documents/OrderOfPlayDocument';
import { PosterDocument } from './documents/PosterDocument';
import { ScoreSheetsDocument } from './documents/ScoreSheetsDocument';

const DOCUMENTS = [
  { value: 'draws', label: 'Draws', Component: DrawsDocument },
  { value: 'order-of-play', label: 'Order of play', Component: OrderOfPlayDocument },
  { value: 'score-sheets', label: 'Score sheets', Component: ScoreSheetsDocument },
  { value: 'poster', label: 'Poster', Component: PosterDocument },
] as const;

export function PrintPage() {
  const event = useManagedEvent();
  const [documentName, setDocumentName] = useSearchParameter('document');
  const { value, Component } = DOCUMENTS.find((option) => option.value === documentName) ?? DOCUMENTS[0];

  return (
    <Page title="Print" caption={event.name}>
      <ChipSelect label="What to print" options={[...DOCUMENTS]} value={value} onChange={setDocumentName} />
      <Component />
    </Page>
  );
}
