import { StyleSheet, type TextStyle } from 'react-native';

/** A registered style for each token. A browser applies those as classes, which is quicker than inline. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [
    name,
    styleOf(value),
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}
