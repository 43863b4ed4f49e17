import { Choice, Text } from '../../common/validation/fields';
import { PushPlatform } from '../../rules/enums';

export class PushTokenDto {
  @Text({ max: 500 })
  token;

  @Choice(PushPlatform)
  platform;
}
