import type { DrawingData } from './drawing';

export function getPhotoUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export function getDrawingUri({ body }: DrawingData): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${body}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
