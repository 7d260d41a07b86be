import { RowGroup } from './Card';
import { OptionRow } from './ListRow';
import type { ChoiceProps } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = ChoiceProps<Value> & Omit<SheetProps, 'children'>;

/** A sheet that picks one option and closes. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
