import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, withAlpha } from '../../theme.js';

export function FrostedBackground() {
  // expo-blur cannot blur the native map on Android.
  if (Platform.OS === 'android') {
    return <View style={[StyleSheet.absoluteFill, styles.nearOpaque]} />;
  }
  return <BlurView intensity={80} tint="light" style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({ nearOpaque: { backgroundColor: withAlpha(colors.card, 0.96) } });
