import type { Page, StaffRecordDto } from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { OnceHeaders } from './send-once';

export type ListParams = Record<string, string | number | undefined>;

/** Something that staff look through a page at a time. */
export interface StaffSource<Item> {
  /** Heads the key of every query about it. */
  name: string;
  list: (params: ListParams) => Promise<Page<Item>>;
}

export interface StaffResource<
  Saved extends StaffRecordDto,
  Input,
> extends StaffSource<Saved> {
  get: (id: string) => Promise<Saved>;
  create: (input: Input, headers?: OnceHeaders) => Promise<Saved>;
  update: (
    id: string,
    input: Input & { version: number },
    headers?: OnceHeaders,
  ) => Promise<Saved>;
  remove: (id: string) => Promise<unknown>;
}

/** The list at `/staff/<name>`. */
export function staffSource<Item>(name: string): StaffSource<Item> {
  return {
    name,
    list: async (params) =>
      (await apiClient.get<Page<Item>>(`/staff/${name}`, { params })).data,
  };
}

/** The records at `/staff/<name>`: GET and POST there, and GET, PUT and DELETE at `/:id`. */
export function staffResource<Saved extends StaffRecordDto, Input>(
  name: string,
): StaffResource<Saved, Input> {
  const path = `/staff/${name}`;
  return {
    ...staffSource<Saved>(name),
    get: async (id) => (await apiClient.get<Saved>(`${path}/${id}`)).data,
    create: async (input, headers) =>
      (await apiClient.post<Saved>(path, input, { headers })).data,
    update: async (id, input, headers) =>
      (await apiClient.put<Saved>(`${path}/${id}`, input, { headers })).data,
    remove: (id) => apiClient.delete(`${path}/${id}`),
  };
}
