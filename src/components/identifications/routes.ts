import type { Href } from 'expo-router';

export function getResultsHref(id: string): Href {
  return { pathname: '/identifications/[id]', params: { id } };
}

export function getFontDetailHref(id: string, fontId: string): Href {
  return { pathname: '/identifications/[id]/fonts/[fontId]', params: { id, fontId } };
}
