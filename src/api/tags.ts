import type { addTagTypes } from './generated';

/** The OpenAPI tag of a server domain. Its queries provide it and its mutations invalidate it. */
export type ApiTag = (typeof addTagTypes)[number];
