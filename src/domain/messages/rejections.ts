export type MessageRejection = { code: 'templateChanged'; userId: string | null };
