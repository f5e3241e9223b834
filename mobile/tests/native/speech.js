/** Every sentence that the app has spoken. A test that reads it empties it first. */
export const spokenTexts = [];

/** The tags that keep the screen on. */
export const keepAwakeTags = new Set();

globalThis.expo.modules.ExpoSpeech = {
  speak: async (id, text) => spokenTexts.push(text),
  stop: async () => {},
};

globalThis.expo.modules.ExpoKeepAwake = {
  activate: async (tag) => keepAwakeTags.add(tag),
  deactivate: async (tag) => keepAwakeTags.delete(tag),
};
