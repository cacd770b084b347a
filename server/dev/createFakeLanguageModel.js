function readInput(messages) {
  const { content } = messages.at(-1);
  return JSON.parse(Array.isArray(content) ? content[0].text : content);
}

/**
 * Returns a language model that answers the prompt `name` with `createReply(input)` from
 * `responders/<name>.js`. Its replies pass the same validation as a real model's.
 */
export function createFakeLanguageModel() {
  async function completeChat({ name, messages }) {
    const { createReply } = await import(`./responders/${name}.js`);
    return { text: JSON.stringify(createReply(readInput(messages))), isComplete: true };
  }

  return { isSample: true, completeChat };
}
