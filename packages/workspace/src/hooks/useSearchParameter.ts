import { useSearchParams } from 'react-router';

/** Returns a function that changes parameters of the URL's query string. A null or empty value removes one. */
export function useUpdateSearchParameters(): (changes: Record<string, string | null>) => void {
  const [, setSearchParameters] = useSearchParams();

  return (changes) => {
    // React Router's copy dates from the last render, so it would lose a change made since then.
    const parameters = new URLSearchParams(location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) parameters.set(name, value);
      else parameters.delete(name);
    }
    setSearchParameters(parameters, { replace: true, preventScrollReset: true, flushSync: true });
  };
}

/** State that is kept in the URL, so that it survives a reload and can be linked to. */
export function useSearchParameter(name: string): [string | null, (value: string | null) => void] {
  const [searchParameters] = useSearchParams();
  const updateSearchParameters = useUpdateSearchParameters();
  return [searchParameters.get(name), (value) => updateSearchParameters({ [name]: value })];
}
