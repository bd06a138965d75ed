import type { ComponentProps, FC, ReactNode } from 'react';
import { Loading } from '../../components/common';
import { loadOnDemand } from '../../components/common/loadOnDemand';
import type * as OnlineParts from './onlineParts';

type Parts = typeof OnlineParts;

const useOnlineParts = loadOnDemand(() => import('./onlineParts'));

/** Whatever needs the query library loads together, and only for people who use Community. */
export function onDemand<Name extends keyof Parts>(
  name: Name,
  meanwhile: ReactNode = <Loading />,
): FC<ComponentProps<Parts[Name]> & object> {
  return function OnDemand(props) {
    const Part = useOnlineParts()?.[name] as FC<object> | undefined;
    return Part ? <Part {...props} /> : meanwhile;
  };
}
