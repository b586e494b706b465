import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../services/createServices';

type LoadResult = { services: Services } | { error: unknown };

/** `result` is null until the first attempt has ended. */
export function useServiceLoader(loadServices: () => Promise<Services>) {
  const [result, setResult] = useState<LoadResult | null>(null);

  const retryLoading = useCallback(() => {
    loadServices().then(
      (services) => setResult({ services }),
      (error: unknown) => setResult({ error }),
    );
  }, [loadServices]);
  useEffect(retryLoading, [retryLoading]);

  return { result, retryLoading };
}
