import { Box } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './FittedText.module.css';

// Mean advance widths in bold Inter, plus 10% for wide letters and rounding to pixels.
const CHARACTER_WIDTH_EM = 0.62;
const CAPITAL_WIDTH_EM = 0.79;

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (width, character) => width + (/\p{Lu}/u.test(character) ? CAPITAL_WIDTH_EM : CHARACTER_WIDTH_EM),
    0,
  );
}

/** Shrinks `text` to one line, and wraps it only below `--fitted-text-min-size`. `children` can add markup to it. */
export function FittedText({ text, children = text }: { text: string; children?: ReactNode }) {
  return (
    <span className={classes.container}>
      <Box component="span" className={classes.text} style={{ '--text-width-em': estimateWidthEm(text) }}>
        {children}
      </Box>
    </span>
  );
}
