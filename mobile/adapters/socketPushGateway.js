export function createSocketPushGateway() {}
