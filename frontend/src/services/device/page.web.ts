export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function setPageTitle(title: string): void {
  document.title = title;
}

/** Centred, so that its label and the error below it are in view too. */
export function revealFocusedField(): void {
  document
    .querySelector('input:focus, textarea:focus')
    ?.scrollIntoView({ block: 'center' });
}
