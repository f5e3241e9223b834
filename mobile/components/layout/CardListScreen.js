import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme.js';
import { QueryView } from '../feedback/QueryView.js';
import { ItemList } from './ItemList.js';

/** The body of a stack screen that shows one card for each item of a `usePagedQuery` result. */
export function CardListScreen({ query, renderCard, emptyState }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <ItemList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
              pagedQuery={query}
              contentContainerStyle={{
                paddingTop: spacing.medium,
                paddingBottom: insets.bottom + spacing.medium,
              }}
            />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  cell: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
});
