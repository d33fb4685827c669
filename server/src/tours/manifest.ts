import {
  headingOf,
  heroIndex,
  type Manifest,
  type Resolution,
  vehicleTitle,
  zoomLevels,
} from '@lotlap/domain';
import type { SpinSet } from '../db/schema/index.ts';
import { FILES } from '../media/files.ts';
import { type MediaLink, publicMedia, tourUrl } from '../media/links.ts';
import { tilePath } from '../media/reader.ts';
import type { LiveTour } from './live.ts';

export function spinManifest(link: MediaLink, set: SpinSet, resolution: Resolution): Manifest['spin'] {
  const { bundle, count, width, height, backgroundMode } = set;
  return {
    width,
    height,
    backgroundMode,
    posterUrl: link(bundle, FILES.large(heroIndex(count))),
    frames: Array.from({ length: count }, (_, index) => ({
      index,
      headingDeg: headingOf(index, count),
      url: link(bundle, FILES.large(index)),
      smallUrl: link(bundle, FILES.small(index)),
    })),
    levels: zoomLevels(set, resolution).map((level) => ({
      ...level,
      tileUrl: link(bundle, tilePath(level.width)),
    })),
  };
}

export function manifestOf(publicUrl: string, { slug, dealership, snapshot }: LiveTour): Manifest {
  const link = publicMedia(publicUrl, slug);
  const { spin, resolution, panorama, hotspots } = snapshot.content;
  return {
    format: 1,
    version: snapshot.version,
    url: tourUrl(publicUrl, slug),
    publishedAt: snapshot.createdAt.toISOString(),
    dealership,
    vehicle: snapshot.facts,
    spin: spinManifest(link, spin, resolution),
    panorama: panorama && {
      url: link(panorama.bundle, FILES.picture),
      smallUrl: link(panorama.bundle, FILES.smallPicture),
      widthPx: panorama.width,
      heightPx: panorama.height,
      band: panorama.band,
    },
    hotspots: hotspots.map(({ photoBundle, ...hotspot }) => ({
      ...hotspot,
      photoUrl: photoBundle && link(photoBundle, FILES.picture),
    })),
  };
}

export const getTourLink = (publicUrl: string, { slug, snapshot }: LiveTour) => ({
  url: tourUrl(publicUrl, slug),
  title: vehicleTitle(snapshot.facts),
});
