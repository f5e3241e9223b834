globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
