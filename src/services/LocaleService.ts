export interface LocaleService {
  /** BCP 47 tags in the user's order of preference, such as "pt-BR". */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}
