import { groupItems } from './groupItems';
import type { Progress } from './taskTabs';

export function getChecklistProgress(
  items: readonly { checkedAt: string | null }[],
): Progress {
  return {
    current: items.filter(item => item.checkedAt !== null).length,
    total: items.length,
  };
}

/** Sections keep the order of their first items. */
export function groupItemsBySection<Item extends { section: string }>(
  items: readonly Item[],
): { section: string; items: Item[] }[] {
  return [...groupItems(items, item => item.section)].map(
    ([section, sectionItems]) => ({ section, items: sectionItems }),
  );
}
