import {Children, Fragment} from 'react';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card of rows with a divider between each pair. */
export function ListCard({children, style}) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider inset /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
