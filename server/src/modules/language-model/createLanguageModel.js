export function createLanguageModel() {
  return null;
}
