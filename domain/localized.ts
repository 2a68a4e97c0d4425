export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, as language pickers show it. */
export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English' };

/** Studio content. A language that was not written is empty. */
export type Localized<T = string> = Record<Language, T>;

export function otherLanguage(language: Language): Language {
  return language === 'tr' ? 'en' : 'tr';
}

export function inLanguage<T extends { length: number }>(
  content: Localized<T>,
  language: Language,
): T {
  return content[language].length > 0 ? content[language] : content[otherLanguage(language)];
}
