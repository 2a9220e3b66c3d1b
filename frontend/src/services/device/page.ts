/** Only a browser needs telling: it picks fonts and a screen reader's voice by the page's language. */
export function setPageLanguage(_language: string): void {}

export function setPageTitle(_title: string): void {}

/** A phone scrolls to the focused field as its keyboard opens. */
export function revealFocusedField(): void {}
