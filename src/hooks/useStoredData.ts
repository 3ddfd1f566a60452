import { type QueryKey, useQuery } from '@tanstack/react-query';

/**
 * Returns the result of a synchronous, indexed read, and renders again when it changes. The first read happens
 * during the render, so there is no loading state. `queryKey` must extend one of `queryKeys`.
 */
export function useStoredData<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  readData: () => Data,
): Data {
  return useQuery({ queryKey, queryFn: () => readData(), initialData: readData }).data as Data;
}
