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
  const sections = new Set(items.map(item => item.section));
  return [...sections].map(section => ({
    section,
    items: items.filter(item => item.section === section),
  }));
}
