import { useId, useLayoutEffect, useRef } from 'react';

import classes from './ChipSelect.module.css';

interface ChipSelectProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipSelect<Value extends string | null>({ label, options, value, onChange }: ChipSelectProps<Value>) {
  const groupName = useId();
  const groupRef = useRef<HTMLDivElement>(null);

  // At phone width the group scrolls sideways, and a link can select any of its options.
  useLayoutEffect(() => {
    const group = groupRef.current;
    const chip = group?.querySelector(':checked')?.parentElement;
    if (group && chip) group.scrollLeft = chip.offsetLeft - (group.clientWidth - chip.offsetWidth) / 2;
  }, [value]);

  return (
    <div ref={groupRef} role="radiogroup" aria-label={label} className={classes.group}>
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
