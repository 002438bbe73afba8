export async function buildVerseIndex(_outputDirectory: string): Promise<void> {}
