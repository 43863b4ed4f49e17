import { Choice } from '../../common/validation/fields';
import { PhotoSize, Visibility } from '../../rules/enums';

export class UploadQuery {
  @Choice(Visibility, { optional: true })
  visibility = Visibility.PUBLIC;
}

export class PhotoQuery {
  @Choice(PhotoSize, { optional: true })
  size = PhotoSize.FULL;
}
