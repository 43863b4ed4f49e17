import { Text } from '../../common/validation/fields';

export class GoogleSignInDto {
  @Text({ max: 4096 })
  idToken;

  @Text({
    max: 300,
    optional: true,
    description: 'Needed if the token has one.',
  })
  nonce;
}
