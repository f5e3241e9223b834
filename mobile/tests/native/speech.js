/** Every sentence that the app has spoken. */
export const spokenTexts = [];

export function resetSpeech() {
  spokenTexts.length = 0;
}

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
