/** The size of a court's card, gap included, in multiples of its font size. They follow CourtPanel.module.css. */
const CARD_WIDTH_EM = 17;
const CURRENT_MATCH_HEIGHT_EM = 9.2;
const NEXT_MATCH_HEIGHT_EM = 3.9;

// Below this width the cards form a list that scrolls.
const MIN_SCREEN_WIDTH_PX = 960;
const MIN_FONT_SIZE_PX = 11;
// A second next match is shown only while the font stays above this fraction of the height: 24 px on a 1080p screen.
const MIN_FONT_RATIO_FOR_SECOND_MATCH = 1 / 40;

interface DisplayLayout {
  columnCount: number;
  fontSizePx: number;
  nextMatchCount: number;
}

interface Area {
  width: number;
  height: number;
}

function findLargestLayout(courtCount: number, { width, height }: Area, nextMatchCount: number): DisplayLayout {
  const cardHeightEm = CURRENT_MATCH_HEIGHT_EM + nextMatchCount * NEXT_MATCH_HEIGHT_EM;
  const layouts = Array.from({ length: courtCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(courtCount / columnCount);
    const fontSizePx = Math.min(width / columnCount / CARD_WIDTH_EM, height / rowCount / cardHeightEm);
    return { columnCount, fontSizePx, nextMatchCount };
  });
  return layouts.reduce((largest, layout) => (layout.fontSizePx > largest.fontSizePx ? layout : largest));
}

/** Returns the grid that fits every court into `area` with the largest text, or null if the page must scroll. */
export function computeDisplayLayout(courtCount: number, area: Area, maxNextMatchCount: number): DisplayLayout | null {
  if (area.width < MIN_SCREEN_WIDTH_PX) return null;

  const fullLayout = findLargestLayout(courtCount, area, maxNextMatchCount);
  const isLegible = fullLayout.fontSizePx >= area.height * MIN_FONT_RATIO_FOR_SECOND_MATCH;
  const layout = isLegible ? fullLayout : findLargestLayout(courtCount, area, Math.min(maxNextMatchCount, 1));
  return layout.fontSizePx >= MIN_FONT_SIZE_PX ? layout : null;
}
