/** Where the server's OAuth callback redirects to. */
export const AUTH_RETURN_URL = "toothnote://auth-callback";
