import { type FC, type ReactNode, useEffect, useState } from 'react';

interface OnDemand<Module> {
  preload(): Promise<Module>;
  /** Undefined until the module is in. */
  useModule(): Module | undefined;
  /** Stands for one of the module's components. */
  part<Name extends keyof Module>(name: Name, meanwhile?: ReactNode): Module[Name];
}

/** Keeps a module off the start path. Unlike `React.lazy`, it holds no placeholder for a minimum time. */
export function loadOnDemand<Module extends object>(load: () => Promise<Module>): OnDemand<Module> {
  let loaded: Module | undefined;
  const preload = async (): Promise<Module> => (loaded ??= await load());

  function useModule(): Module | undefined {
    const [result, setResult] = useState<{ module?: Module; failure?: unknown }>({ module: loaded });
    useEffect(() => {
      if (result.module) return;
      preload().then(
        (module) => setResult({ module }),
        (failure: unknown) => setResult({ failure }),
      );
    }, [result.module]);
    if (result.failure) throw result.failure;
    return result.module;
  }

  function part<Name extends keyof Module>(name: Name, meanwhile?: ReactNode): Module[Name] {
    function PartOnDemand(props: object): ReactNode {
      const Part = useModule()?.[name] as FC | undefined;
      return Part ? <Part {...props} /> : meanwhile;
    }
    return PartOnDemand as Module[Name];
  }

  return { preload, useModule, part };
}
