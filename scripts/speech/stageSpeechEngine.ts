export async function stageSpeechEngine(_outputDirectory: string): Promise<boolean> {
  return false;
}
