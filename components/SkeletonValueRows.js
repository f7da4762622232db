import { Fragment } from 'react';
import Divider from './Divider';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonShape from './SkeletonShape';

const ROW_HEIGHT = 54;

/** A loading card of rows that each have a title at the left and a value at the right. */
export default function SkeletonValueRows({ rowCount }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row justify="space-between" style={{ height: ROW_HEIGHT }}>
            <SkeletonShape width="34%" height={14} />
            <SkeletonShape width="22%" />
          </Row>
        </Fragment>
      ))}
    </Skeleton>
  );
}
