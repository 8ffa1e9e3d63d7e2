import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../Card/Card';
import {Divider} from '../Divider/Divider';

/** A card whose children are rows with dividers between them. */
export function RowGroup({children, style, ...cardProps}) {
  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({group: {gap: 0, paddingVertical: 0}});
