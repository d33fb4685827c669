/** The names of the files inside each kind of bundle. Stored data depends on them. */
export const FILES = {
  original: 'original',
  preview: 'preview.jpg',
  thumbnail: 'thumbnail.jpg',
  cutout: 'cutout',
  picture: 'picture.jpg',
  smallPicture: 'picture-small.jpg',
  motion: 'motion',
  backdrop: 'backdrop.jpg',
  spinSize: 'size.json',
  master: (index: number) => `master-${index}.jpg`,
  large: (index: number) => `large-${index}.jpg`,
  small: (index: number) => `small-${index}.webp`,
  mask: (index: number) => `mask-${index}.png`,
};

export const keyOf = (bundle: string, file: string) => `${bundle}/${file}`;

export const THUMBNAIL_PX = 480;
