import { useId } from 'react';

import classes from './ChipSelect.module.css';

interface ChipSelectProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipSelect<Value extends string | null>({ label, options, value, onChange }: ChipSelectProps<Value>) {
  const groupName = useId();

  return (
    <div role="radiogroup" aria-label={label} className={classes.group}>
      {options.map((option) => (
        <label key={String(option.value)} className={classes.chip}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
