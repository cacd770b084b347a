export function createFakeLanguageModel() {
  return null;
}
