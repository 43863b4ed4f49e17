import { Bind, Controller, Dependencies } from '@nestjs/common';
import { GoogleTokens } from '../auth/google-tokens';
import { Access, Route } from '../common/http/route';
import { ValidBody } from '../common/validation/params';
import { Limits } from '../rules/limits';
import { GoogleSignInDto } from './dto/google-sign-in.dto';
import { Identity, SignInService } from './sign-in.service';

/** A first suggestion, which onboarding lets the user change. */
function displayNameOf({ name = '' }) {
  const letters = [
    ...name
      .toWellFormed()
      .replace(/\p{Cc}/gu, ' ')
      .trim(),
  ];
  return letters.slice(0, Limits.displayNameLength).join('') || 'Parent';
}

@Controller()
@Dependencies(GoogleTokens, SignInService)
export class GoogleSignInController {
  constructor(google, signIns) {
    this.google = google;
    this.signIns = signIns;
  }

  @Route('POST /auth/google', Access.PUBLIC, 'Sign in with a Google ID token')
  @Bind(ValidBody(GoogleSignInDto))
  async signIn({ idToken, nonce }) {
    const claims = await this.google.verify(idToken, nonce);
    return this.signIns.signIn(
      Identity.GOOGLE,
      claims.sub,
      displayNameOf(claims),
    );
  }
}
