import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './layout';

/** A card whose children are rows separated by dividers. */
export function ListCard({ children, style, ...props }) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
