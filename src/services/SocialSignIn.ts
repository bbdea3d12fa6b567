export type SocialSignIn = object;
