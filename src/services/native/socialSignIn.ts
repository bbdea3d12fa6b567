import type { SocialSignIn } from '../SocialSignIn';

export function createSocialSignIn(): SocialSignIn {
  return {};
}
