const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;

const PRIMARY_COLOR = '#512da8';

// These plugins fail without the Firebase project's files.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        // As frameworks, these two pods cannot import the headers of the precompiled React Native.
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

module.exports = {
  name: 'Curbloop',
  slug: 'curbloop',
  scheme: 'app.curbloop',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: 'app.curbloop',
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.curbloop',
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache holds booking addresses and gate codes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: PRIMARY_COLOR,
    },
    // Without it, Android 12 and later can delay a parking reminder until the meter has run out.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/adaptive-icon.png'),
        imageWidth: 240,
        backgroundColor: PRIMARY_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Curbloop uses your location to show parking nearby, place your reports and guide you to a spot.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Curbloop uses the camera for photos of parking signs and driveways.',
        photosPermission:
          'Curbloop uses the photos you choose to show parking signs and driveways.',
        microphonePermission: false,
      },
    ],
    require.resolve('./plugins/withLocalNotificationsOnly.js'),
    [
      'expo-notifications',
      { icon: require.resolve('./assets/notification-icon.png'), color: PRIMARY_COLOR },
    ],
    // The text is English, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
    ...firebasePlugins,
  ],
};
