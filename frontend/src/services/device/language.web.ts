/** Not expo-localization, which holds up the launch to load number formats through `Intl`. */
export function deviceLanguage(): string {
  return navigator.language.split('-')[0];
}
