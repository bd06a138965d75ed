import type { ReactNode } from 'react';
import { Loading } from '../../components/common';
import { loadOnDemand } from '../../components/common/loadOnDemand';
import type * as OnlineParts from './onlineParts';

type Parts = typeof OnlineParts;

const { part } = loadOnDemand(() => import('./onlineParts'));

/** Whatever needs the query library loads together, and only for people who use Community. */
export const onDemand = <Name extends keyof Parts>(
  name: Name,
  meanwhile: ReactNode = <Loading />,
): Parts[Name] => part(name, meanwhile);
