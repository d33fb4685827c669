import { keepPreviousData } from '@tanstack/react-query';

/** A preview moves a whole file, so it is asked for only when the columns change. */
export const PREVIEW_QUERY = {
  staleTime: 'static',
  gcTime: 0,
  retry: false,
  placeholderData: keepPreviousData,
} as const;
