/** What a query is about. Its key begins with one of these, and a write names those it outdates. */
export const TOPICS = ['practice', 'passes', 'skills'] as const;
export type Topic = (typeof TOPICS)[number];
