import { describeEachPlatform } from '../../tests/native/platforms';
import { createLocaleService } from './localeService';

describeEachPlatform(() => {
  it("returns the language tags in the phone's order", () => {
    expect(createLocaleService().getLanguageTags()).toEqual(['en-US', 'fr-FR']);
  });

  it("returns the phone's clock format", () => {
    expect(createLocaleService().uses24HourClock()).toBe(true);
  });
});
