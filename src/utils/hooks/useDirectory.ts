import {queryOptions, useQuery} from '@tanstack/react-query';
import {fetchDirectory} from '../../services/directoryService';

export const directoryQueryOptions = queryOptions({
  queryKey: ['members', 'directory'],
  queryFn: fetchDirectory,
});

export function useDirectory() {
  return useQuery(directoryQueryOptions);
}
