export interface ListSection<Item> {
  title?: string;
  /** A text button beside the title. */
  action?: { label: string; onPress: () => void };
  items: Item[];
}

/** Groups `items` by title, keeping the order in which the titles first appear. */
export function groupIntoSections<Item>(items: Item[], getTitle: (item: Item) => string): ListSection<Item>[] {
  const sectionsByTitle = new Map<string, ListSection<Item>>();
  for (const item of items) {
    const title = getTitle(item);
    const section = sectionsByTitle.get(title) ?? { title, items: [] };
    section.items.push(item);
    sectionsByTitle.set(title, section);
  }
  return [...sectionsByTitle.values()];
}
