import pLimit from 'p-limit';
import sharp from 'sharp';
import { PhotoSize } from '../rules/enums';
import { Limits } from '../rules/limits';
import { invalid, unavailable } from '../rules/problem';
import { resize } from './resizer';
import { throwStorageFailure } from './storage/storage-failure';

const MAX_WAITING = 100;
const HUGE_PIXELS = 16_000_000;

// Some formats decode whole in memory, so huge photos go through one at a time.
const ordinaryLane = pLimit(2);
const hugeLane = pLimit(1);

// Each photo is read once: a cache would only hold memory.
sharp.cache(false);

function throwUnreadable() {
  throw invalid(
    { file: 'This photo is damaged or was cut short. Choose it again.' },
    'photo_unreadable',
  );
}

// An interlaced PNG decodes whole, at up to eight bytes a pixel. No camera makes one.
const maxPixelsOf = ({ format, isProgressive }) =>
  format === 'png' && isProgressive ? HUGE_PIXELS : Limits.photoPixels;

/** An upright sRGB JPEG without metadata for each `PhotoSize`, from a path or a Buffer. */
export async function renderPhoto(source) {
  const image = sharp(source, { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(throwUnreadable);
  const pixels = metadata.width * metadata.height;
  const maxPixels = maxPixelsOf(metadata);
  if (pixels > maxPixels) {
    throw invalid(
      { file: `Use a photo of at most ${maxPixels / 1e6} megapixels.` },
      'photo_too_large',
    );
  }

  const lane = pixels > HUGE_PIXELS ? hugeLane : ordinaryLane;
  if (lane.pendingCount >= MAX_WAITING) {
    throw unavailable(
      'photos_busy',
      'Many photos are arriving just now. Try again in a moment.',
    );
  }
  const { full, thumb } = await lane(resize, source).catch(throwStorageFailure);
  if (!full) throwUnreadable();
  return { [PhotoSize.FULL]: full, [PhotoSize.THUMB]: thumb };
}
