import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a hairline between each two. */
export default function ListCard({ children, ...props }) {
  return (
    <Card gap={0} style={{ paddingVertical: 4 }} {...props}>
      {Children.toArray(children).map((row, i) => (
        <Fragment key={row.key}>
          {i > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
