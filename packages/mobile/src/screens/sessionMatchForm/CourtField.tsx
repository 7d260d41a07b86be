import { Chip, ChipRow, Field } from '@/components/ui';

interface CourtFieldProps {
  courtCount: number;
  value: string | null;
  onChange: (value: string | null) => void;
}

export function CourtField({ courtCount, value, onChange }: CourtFieldProps) {
  // The server finds a free court by these names.
  const courts = Array.from({ length: courtCount }, (_, courtIndex) => `Court ${courtIndex + 1}`);
  return (
    <Field label="Court (optional)">
      <ChipRow>
        {courts.map((court) => (
          <Chip
            key={court}
            label={court}
            isSelected={court === value}
            onPress={() => onChange(court === value ? null : court)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
