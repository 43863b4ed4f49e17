import { Text } from '../../common/validation/fields';

export class AuthFrameDto {
  @Text({ max: 2000 })
  token;
}
