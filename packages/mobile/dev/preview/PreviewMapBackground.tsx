import { useColors } from '@/constants/theme';

const STREET_OFFSETS = [-160, -70, -10, 80, 140, 235, 290, 380, 455, 510, 600, 665, 750, 810, 900, 970];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -200V1000M-200 ${offset + 25}H1000`).join('');
const MAIN_ROADS = 'M380 -200V1000M-200 260H1000M-200 690H1000M750 -200V1000M80 -200V1000';
const RIVER = 'M-20 430C120 380 210 560 350 520S520 380 620 440 760 560 820 520';

/** An invented town: the preview has no map tiles. */
export function PreviewMapBackground() {
  const colors = useColors();
  return (
    <svg
      aria-hidden
      viewBox="0 0 800 800"
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute', width: '100%', height: '100%', background: colors.border }}
    >
      <g transform="rotate(-14 400 400)">
        <path d={STREETS} stroke={colors.surface} strokeOpacity={0.7} strokeWidth={4} />
        <g fill={colors.successContainer}>
          <rect x={459} y={109} width={137} height={145} rx={8} />
          <rect x={144} y={319} width={142} height={82} rx={8} />
          <rect x={239} y={696} width={135} height={135} rx={8} />
        </g>
      </g>
      <path d={RIVER} fill="none" stroke={colors.menContainer} strokeWidth={34} />
      <path d={RIVER} fill="none" stroke={colors.men} strokeOpacity={0.14} strokeWidth={34} />
      <path d={MAIN_ROADS} transform="rotate(-14 400 400)" stroke={colors.surface} strokeWidth={10} />
    </svg>
  );
}
