/** Metro resolves this to the page that `build.js` makes. */
export const editorPage: string;
