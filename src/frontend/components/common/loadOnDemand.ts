import { useEffect, useState } from 'react';

/**
 * Makes a hook for a heavy module that should stay off the start path. It gives undefined until the
 * module is in. Unlike `React.lazy`, it holds no placeholder for a minimum time.
 */
export function loadOnDemand<Module extends object>(load: () => Promise<Module>): () => Module | undefined {
  let loaded: Module | undefined;
  const loadOnce = async (): Promise<Module> => (loaded ??= await load());

  return function useLoaded(): Module | undefined {
    const [result, setResult] = useState<{ module?: Module; failure?: unknown }>({ module: loaded });
    useEffect(() => {
      if (result.module) return;
      loadOnce().then(
        (module) => setResult({ module }),
        (failure: unknown) => setResult({ failure }),
      );
    }, [result.module]);
    if (result.failure) throw result.failure;
    return result.module;
  };
}
