import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface RowTextProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color'> {
  label: string;
  description?: string;
}

/** A label above its description, filling the rest of a row. `variant` and `color` are the label's. */
export function RowText({ label, description, ...labelProps }: RowTextProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AppText {...labelProps}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
