import { useHref } from 'react-router';

export function useAbsoluteUrl(path: string): string {
  return location.origin + useHref(path);
}
