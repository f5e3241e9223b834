import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

export function Hairline() {
  return <View style={styles.hairline} />;
}

/** Puts a hairline between its children. */
export function Rows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
});
