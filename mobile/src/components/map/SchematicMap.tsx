import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SchematicScene } from './SchematicScene';
import type { Size } from './camera';
import type { MapViewProps } from './types';
import { useMapColors } from './useMapColors';

/** A map drawn from the server's towns, for phones without a native map. */
export function SchematicMap(props: MapViewProps): ReactElement {
  const colors = useMapColors();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      testID="schematic-map"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another may report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
      style={[styles.map, { backgroundColor: colors.land.suburb }, props.style]}
    >
      {size && <SchematicScene {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
