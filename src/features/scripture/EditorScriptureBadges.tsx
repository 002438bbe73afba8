export function EditorScriptureBadges(): null {
  return null;
}
