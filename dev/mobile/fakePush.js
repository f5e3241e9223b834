/** `actions` are `{ label, onPress }` buttons for the dev controls. */
export function createFakePush(createRealGateway) {
  return { createPushGateway: createRealGateway, actions: [] };
}
