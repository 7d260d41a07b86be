import { type Discipline, DISCIPLINES, type Tone, tones } from '@featherline/shared';

import { getColor } from '@/theme/theme';

import classes from './Tag.module.css';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <span className={classes.tag} style={{ color: getColor(foreground), background: getColor(background) }}>
      {label}
    </span>
  );
}

export function CategoryTag({ name, discipline }: { name: string | null; discipline: Discipline }) {
  return <Tag label={name ?? discipline} tone={DISCIPLINES[discipline].tone} />;
}

export function LiveTag() {
  return <span className={`${classes.tag} ${classes.live}`}>LIVE</span>;
}
