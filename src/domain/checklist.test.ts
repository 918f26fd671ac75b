import { groupItemsBySection } from './checklist';

it('joins the separated items of a section and keeps the order of first appearance', () => {
  const [fridge, bed, hob] = [
    { section: 'Kitchen', text: 'Fridge' },
    { section: 'Bedroom', text: 'Bed' },
    { section: 'Kitchen', text: 'Hob' },
  ];

  expect(groupItemsBySection([fridge, bed, hob])).toEqual([
    { section: 'Kitchen', items: [fridge, hob] },
    { section: 'Bedroom', items: [bed] },
  ]);
});
