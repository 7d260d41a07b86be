import type { ColorName } from '@featherline/shared';

import { getColor } from '@/theme/theme';

interface IconProps {
  /** An SVG path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

export function Icon({ path, size = 18, color }: IconProps) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <path d={path} fill={color ? getColor(color) : 'currentColor'} />
    </svg>
  );
}
