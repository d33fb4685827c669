export const FORMATS = {
  mp4: { name: 'MP4', icon: 'film', extension: 'mp4', mimeType: 'video/mp4' },
  gif: { name: 'GIF', icon: 'repeat', extension: 'gif', mimeType: 'image/gif' },
  tiles: { name: 'tiles', icon: 'grid', extension: 'json', mimeType: 'application/json' },
  pdf: { name: 'PDF', icon: 'file-text', extension: 'pdf', mimeType: 'application/pdf' },
} as const;
