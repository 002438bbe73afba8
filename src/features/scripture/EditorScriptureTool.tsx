export function EditorScriptureTool(): null {
  return null;
}
