import { Radio } from '@mantine/core';

import classes from './UmpirePad.module.css';

interface OptionGroupProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Radio buttons that are large enough for a thumb. */
export function OptionGroup<Value extends string>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  return (
    <Radio.Group
      label={label}
      labelProps={{ fw: 700 }}
      className={classes.optionGroup}
      value={value}
      onChange={onChange}
    >
      <div className={classes.options}>
        {options.map((option) => (
          <Radio.Card key={option.value} value={option.value} className={classes.option}>
            <Radio.Indicator iconColor="var(--color-onPrimary)" />
            {option.label}
          </Radio.Card>
        ))}
      </div>
    </Radio.Group>
  );
}
