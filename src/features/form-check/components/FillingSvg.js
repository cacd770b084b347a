import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative Svg that covers its parent. `children` is a function of `{ width, height }`. */
export function FillingSvg({ children }) {
  const [size, setSize] = useState(null);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <Svg {...size}>{children(size)}</Svg>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none', overflow: 'hidden' } });
