import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

export function newId(): string {
  return randomUUID();
}

/** One id for the life of a form, so that sending it again makes nothing twice. */
export function useNewId(): string {
  return useState(newId)[0];
}
