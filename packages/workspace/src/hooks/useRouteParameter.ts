import { useParams } from 'react-router';

export function useRouteParameter(name: string): string {
  const value = useParams()[name];
  if (!value) throw new Error(`The current route has no parameter "${name}"`);
  return value;
}
