import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetContext = createContext(null);

/** Draws sheets above `children`, which a screen reader cannot reach while one is open. */
export function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SheetContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // If this view were flattened, each change of its props would re-parent the native stack.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SheetContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
