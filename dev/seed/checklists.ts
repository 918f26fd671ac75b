import type { NewChecklistItem } from '../backend/properties';
import { renderRoomInNode } from '../pictures/renderRoomInNode';
import type { PropertyKey } from './properties';

/** The other properties have no checklist. */
export async function createChecklists(): Promise<
  Partial<Record<PropertyKey, NewChecklistItem[]>>
> {
  const referencePhoto = await renderRoomInNode({ variant: 0, isTidy: true });
  const checklist = [
    { section: 'Kitchen', text: 'Empty the fridge and bins', required: true },
    { section: 'Kitchen', text: 'Wipe the hob and worktops' },
    { section: 'Kitchen', text: 'Refill coffee capsules' },
    { section: 'Bedroom', text: 'Change the bed linen', required: true },
    { section: 'Bedroom', text: 'Fold towels on the bed', referencePhoto },
    { section: 'Bedroom', text: 'Check under the beds', required: true },
    { section: 'Bathroom', text: 'Descale the shower' },
    { section: 'Bathroom', text: 'Clean the mirror' },
    { section: 'Bathroom', text: 'Scrub the toilet' },
    { section: 'Bathroom', text: 'Two spare toilet rolls' },
    { section: 'Bathroom', text: 'Mop the floor' },
    { section: 'Bathroom', text: 'Empty the bin' },
  ];
  return {
    alfama: checklist,
    chiado: checklist,
    estoril: [
      ...checklist,
      { section: 'Garden', text: 'Lock the pool gate', required: true },
      { section: 'Garden', text: 'Clean the barbecue' },
    ],
  };
}
