/** First keys of PostgreSQL's two-key advisory locks. */
export const AdvisoryLock = { migrations: 1, signIn: 2, ratings: 3, account: 4, jobs: 5 } as const;
