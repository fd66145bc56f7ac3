import {apiClient} from './apiClient';
import type {DirectoryEntry} from './types';

export async function fetchDirectory(): Promise<DirectoryEntry[]> {
  return (await apiClient.get('/members')).data;
}
