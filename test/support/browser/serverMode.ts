/** Set `BAITHAK_USE_DEV_SERVERS=1` to run Playwright against a running `npm run dev`. */
export const IS_USING_DEV_SERVERS = process.env.BAITHAK_USE_DEV_SERVERS === '1';
