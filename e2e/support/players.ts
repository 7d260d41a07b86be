import { guestApi } from './api';

export async function findPlayer(name: string) {
  const { items } = await guestApi.get(`/players?query=${encodeURIComponent(name)}`);
  if (items.length === 0) throw new Error(`No listed player matches name "${name}"`);
  return items[0];
}
