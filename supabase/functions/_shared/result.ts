import type { PostgrestSingleResponse } from '@supabase/supabase-js';
import { refusalFromDatabase } from './domain/refusal.ts';

export async function resultOf<T>(call: PromiseLike<PostgrestSingleResponse<T>>): Promise<T> {
  const { data, error } = await call;
  if (error) throw refusalFromDatabase(error) ?? new Error(error.message);
  return data;
}
