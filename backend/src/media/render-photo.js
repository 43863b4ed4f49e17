import pLimit from 'p-limit';
import { PhotoSize } from '../rules/enums';
import { Limits } from '../rules/limits';
import { invalid, unavailable } from '../rules/problem';
import { measure, resize } from './resizer';
import { throwStorageFailure } from './storage/storage-failure';

const MAX_WAITING = 100;
const HUGE_PIXELS = 16_000_000;

// Some formats decode whole in memory, so huge photos go through one at a time.
const ordinaryLane = pLimit(2);
const hugeLane = pLimit(1);

async function readable(work) {
  const answer = await work.catch(throwStorageFailure);
  if (answer) return answer;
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
  const metadata = await readable(measure(source));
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
  const { full, thumb } = await readable(lane(resize, source));
  return { [PhotoSize.FULL]: full, [PhotoSize.THUMB]: thumb };
}
