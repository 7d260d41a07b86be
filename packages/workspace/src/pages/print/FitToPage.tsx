import { type ReactNode, useLayoutEffect, useRef } from 'react';

// The space under a sheet's heading on US Letter, which is shorter than A4, relative to its width.
const MAX_HEIGHT_TO_WIDTH_RATIO = 228 / 186;
const ZOOM_STEPS = [0.8, 0.7, 0.6, 0.5, 0.4, 0.3];

/** Shrinks its content until it fits on one page, since its height depends on how the names wrap. */
export function FitToPage({ maxZoom = 1, children }: { maxZoom?: number; children: ReactNode }) {
  const ref = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    for (const zoom of ZOOM_STEPS.filter((step) => step <= maxZoom)) {
      element.style.zoom = String(zoom);
      const { width, height } = element.getBoundingClientRect();
      if (height <= width * MAX_HEIGHT_TO_WIDTH_RATIO) return;
    }
  }, [maxZoom, children]);

  return (
    <div ref={ref} style={{ breakInside: 'avoid' }}>
      {children}
    </div>
  );
}
