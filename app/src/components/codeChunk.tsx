import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

/** What stands in for a part: while its code loads, or with `onRetry` once that has failed. */
export type StandIn<Props> = ComponentType<Props & { onRetry?: () => void }>;

type CodeChunk<Module> = {
  /** Fetches the code early, since the connection may be gone when it is needed. */
  preload: () => void;
  part: <Props extends object>(
    pick: (module: Module) => ComponentType<Props>,
    Waiting: StandIn<NoInfer<Props>>,
  ) => ComponentType<Props>;
};

/**
 * Code that a browser fetches apart from the first load. Unlike with `lazy`, a part shows in its
 * first render once the code is there, and can try again after a lost connection.
 */
export function codeChunk<Module>(
  load: () => Promise<Module>,
): CodeChunk<Module> {
  let fetched: Module | undefined;
  const fetchOnce = async () => (fetched ??= await load());

  return {
    preload: () => void fetchOnce().catch(() => undefined),
    part: (pick, Waiting) =>
      function Part(props): ReactElement {
        const [Loaded, setLoaded] = useState(() => fetched && pick(fetched));
        const [hasFailed, setFailed] = useState(false);

        useEffect(() => {
          if (hasFailed) return;
          fetchOnce().then(
            (module) => setLoaded(() => pick(module)),
            () => setFailed(true),
          );
        }, [hasFailed]);

        if (Loaded) return <Loaded {...props} />;
        const onRetry = hasFailed ? () => setFailed(false) : undefined;
        return <Waiting {...props} onRetry={onRetry} />;
      },
  };
}
