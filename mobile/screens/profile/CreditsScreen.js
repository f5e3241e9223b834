import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Logo } from '../../components/content/Logo.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { spacing } from '../../theme.js';

const CREDITS = [
  {
    icon: 'map-outline',
    title: '© OpenStreetMap contributors',
    subtitle: 'Streets, addresses and car parks, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'navigate-outline',
    title: 'Valhalla',
    subtitle: 'Routes and directions, under the MIT licence',
    url: 'https://github.com/valhalla/valhalla',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    subtitle: 'Icons, under the MIT licence',
    url: 'https://ionic.io/ionicons',
  },
  {
    icon: 'text-outline',
    title: 'Advent Pro',
    subtitle: 'Typeface, under the SIL Open Font Licence',
    url: 'https://fonts.google.com/specimen/Advent+Pro',
  },
];

export function CreditsScreen() {
  return (
    <ScrollScreen>
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText variant="wordmark">Curbloop</AppText>
        <AppText variant="caption">Version {Constants.expoConfig.version}</AppText>
      </View>
      <AppText isCentered>
        Kept up to date by drivers like you, and built on open data and software.
      </AppText>
      <Rows>
        {CREDITS.map(({ url, ...rowProps }) => (
          <ListRow key={url} {...rowProps} onPress={() => openBrowserAsync(url)} />
        ))}
      </Rows>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: spacing.tiny } });
