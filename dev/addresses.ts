/** Where the dev site serves the API. */
export const API_PATH = '/api';

/** The dev site hangs up on API requests that carry this cookie. */
export const AIRPLANE_COOKIE = 'leadline-airplane-mode=on';

export const DEMO_EMAIL = 'demo@leadline.example';
