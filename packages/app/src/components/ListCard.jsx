import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { mergeClasses } from '../theme/classes';

/** A card of rows with a divider between each pair. */
export const ListCard = ({ children, className, ...props }) => (
  <Card className={mergeClasses('overflow-hidden p-0', className)} {...props}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider className="mx-3.5" />}
        {row}
      </Fragment>
    ))}
  </Card>
);

/** One row of a virtualized list, drawn so that the rows together look like a ListCard. */
export const ListCardItem = ({ isFirst, isLast, children }) => (
  <View
    className={mergeClasses(
      'overflow-hidden border-x border-border bg-surface',
      isFirst && 'rounded-t-card border-t',
      isLast && 'rounded-b-card border-b'
    )}
  >
    {!isFirst && <Divider className="mx-3.5" />}
    {children}
  </View>
);
