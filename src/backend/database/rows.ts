import type { FailureCode } from '../../contract/failures';
import { Failure } from '../failure';

/** For `.then` on a query: gives its row, and refuses the request if there is none. */
export const onlyRow =
  (otherwise: FailureCode = 'notFound') =>
  <Row>([row]: Row[]): Row => {
    if (!row) throw new Failure(otherwise);
    return row;
  };
