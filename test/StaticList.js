import { Fragment, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Stands in for FlashList, which renders no rows without native layout measurements. */
export function StaticList({ ref, data, renderItem, keyExtractor, ListFooterComponent }) {
  useImperativeHandle(ref, () => ({ scrollToOffset: jest.fn() }));
  return (
    <View>
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </View>
  );
}
